import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import type { Size } from '../../../domain/map/camera';
import type { Moves } from './useMoves';

/** What a drag and a pinch do, as a screen reader's actions on the map. */
export function useMapAccess(moves: Moves, view: Size) {
  const { t } = useTranslation();
  const step = Math.min(view.width, view.height) / 2;
  const actions = {
    zoomIn: () => moves.zoomIn(),
    zoomOut: moves.zoomOut,
    north: () => moves.moveBy({ x: 0, y: -step }),
    south: () => moves.moveBy({ x: 0, y: step }),
    east: () => moves.moveBy({ x: step, y: 0 }),
    west: () => moves.moveBy({ x: -step, y: 0 }),
  };
  const names = Object.keys(actions) as (keyof typeof actions)[];
  return {
    accessibilityActions: names.map(name => ({
      name,
      label: t(`map.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions[nativeEvent.actionName as keyof typeof actions]?.(),
  };
}

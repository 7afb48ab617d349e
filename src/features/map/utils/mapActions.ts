import type { AccessibilityActionEvent } from 'react-native';
import type { Size } from '../../../domain/map/camera';
import type { Moves } from '../hooks/useMoves';

const ACTIONS = [
  'zoomIn',
  'zoomOut',
  'north',
  'south',
  'east',
  'west',
] as const;
export type MapAction = (typeof ACTIONS)[number];

/** What a pinch and a drag do, as a screen reader's actions on the map. */
export function mapActions(
  moves: Moves,
  view: Size,
  labelOf: (action: MapAction) => string,
) {
  const step = Math.min(view.width, view.height) / 2;
  const perform: Record<string, (() => void) | undefined> = {
    zoomIn: moves.zoomIn,
    zoomOut: moves.zoomOut,
    north: () => moves.moveBy({ x: 0, y: -step }),
    south: () => moves.moveBy({ x: 0, y: step }),
    east: () => moves.moveBy({ x: step, y: 0 }),
    west: () => moves.moveBy({ x: -step, y: 0 }),
  } satisfies Record<MapAction, unknown>;
  return {
    accessibilityActions: ACTIONS.map(name => ({ name, label: labelOf(name) })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      perform[nativeEvent.actionName]?.(),
  };
}

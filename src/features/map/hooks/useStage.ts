import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Dimensions, type View } from 'react-native';
import type { Stage } from '../../../domain/map/framing';
import type { Box } from '../../../domain/map/geometry';

function windowStage(): Stage {
  const { width, height } = Dimensions.get('window');
  return { width, height, clear: [0, 0, width, height] };
}

/** Null while the screen is hidden, and so has no size. */
function readStage(...parts: RefObject<View | null>[]): Stage | null {
  const [screen, gap, buttons] = parts.map(part =>
    part.current?.getBoundingClientRect?.(),
  );
  if (!screen?.width || !gap || !buttons) {
    return null;
  }
  const within = ({ x, y, width, height }: typeof screen): Box => {
    const left = Math.round(x - screen.x);
    const top = Math.round(y - screen.y);
    return [left, top, left + Math.round(width), top + Math.round(height)];
  };
  return {
    width: screen.width,
    height: screen.height,
    clear: within(gap),
    buttons: within(buttons),
  };
}

const isSame = (a: Stage | null, b: Stage) =>
  JSON.stringify(a) === JSON.stringify(b);

/** Measures the screen, and the gap that its overlays leave, before the first paint. */
export function useStage() {
  const screen = useRef<View>(null);
  const gap = useRef<View>(null);
  const buttons = useRef<View>(null);
  const [stage, setStage] = useState<Stage | null>(null);

  const onLayout = useCallback(() => {
    const measured = readStage(screen, gap, buttons);
    setStage(old => {
      const next = measured ?? old ?? windowStage();
      return isSame(old, next) ? old : next;
    });
  }, []);
  useLayoutEffect(onLayout, [onLayout]);

  return {
    stage,
    screenProps: { ref: screen, onLayout },
    gapProps: { ref: gap, onLayout },
    buttonsRef: buttons,
  };
}

import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Dimensions, type View } from 'react-native';
import type { Stage } from '../../../domain/map/framing';

function windowStage(): Stage {
  const { width, height } = Dimensions.get('window');
  return { width, height, clear: [0, 0, width, height] };
}

/** Null while the screen is hidden, and so has no size. */
function readStage(screen: View | null, gap: View | null): Stage | null {
  const outer = screen?.getBoundingClientRect?.();
  const inner = gap?.getBoundingClientRect?.();
  if (!outer?.width || !inner) {
    return null;
  }
  const left = Math.round(inner.x - outer.x);
  const top = Math.round(inner.y - outer.y);
  return {
    width: outer.width,
    height: outer.height,
    clear: [
      left,
      top,
      left + Math.round(inner.width),
      top + Math.round(inner.height),
    ],
  };
}

const isSame = (a: Stage | null, b: Stage) =>
  JSON.stringify(a) === JSON.stringify(b);

/** Measures the screen, and the gap that its overlays leave, before the first paint. */
export function useStage() {
  const screen = useRef<View>(null);
  const gap = useRef<View>(null);
  const [stage, setStage] = useState<Stage | null>(null);

  const onLayout = useCallback(() => {
    const measured = readStage(screen.current, gap.current);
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
  };
}

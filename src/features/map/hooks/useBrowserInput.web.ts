import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { clamp } from '../../../domain/map/geometry';
import type { Moves } from './useMoves';

/** Pixels of scrolling that double the zoom. A trackpad's pinch reports far fewer. */
const DOUBLING = { wheel: 250, pinch: 70 };
const PIXELS_TO_A_LINE = 33;
/** Milliseconds. A wheel has no end event. */
const QUIET = 120;

/** The wheel and a trackpad's pinch zoom about the pointer; a sideways swipe pans. */
export function useBrowserInput(map: RefObject<View | null>, moves: Moves) {
  useEffect(() => {
    const element = map.current as unknown as HTMLElement;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function onWheel(event: WheelEvent) {
      event.preventDefault();
      const unit =
        event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_TO_A_LINE;
      const { left, top } = element.getBoundingClientRect();
      const focus = { x: event.clientX - left, y: event.clientY - top };
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) {
        moves.nudge(
          { x: event.deltaX * unit, y: event.deltaY * unit },
          1,
          focus,
        );
      } else {
        // Browsers report a pinch as a wheel with Control held.
        const doubling = event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel;
        const levels = clamp((-event.deltaY * unit) / doubling, -2, 2);
        moves.nudge({ x: 0, y: 0 }, 2 ** levels, focus);
      }
      clearTimeout(timer);
      timer = setTimeout(moves.settle, QUIET);
    }

    const listening = new AbortController();
    const { signal } = listening;
    element.addEventListener('wheel', onWheel, { signal, passive: false });
    // The gesture handler listens on this element. Further up, React and
    // react-native-web would spend part of each frame on moves that nothing there wants.
    for (const move of ['pointermove', 'touchmove']) {
      element.addEventListener(move, event => event.stopPropagation(), {
        signal,
        passive: true,
      });
    }
    return () => {
      clearTimeout(timer);
      listening.abort();
    };
  }, [map, moves]);
}

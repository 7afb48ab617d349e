import { useEffect, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Lets a plain mouse wheel scroll a horizontal row, which it otherwise cannot reach the end of. */
export function useSidewaysWheel(scroller: RefObject<ScrollView | null>) {
  useEffect(() => {
    const row: HTMLElement | undefined = scroller.current?.getScrollableNode();
    const scroll = (event: WheelEvent) => row?.scrollBy(event.deltaY, 0);
    row?.addEventListener('wheel', scroll, { passive: true });
    return () => row?.removeEventListener('wheel', scroll);
  }, [scroller]);
}

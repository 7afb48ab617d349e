import { useImperativeHandle, useRef, type Ref } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

export interface Scroller {
  scrollToTop(): void;
}

/**
 * For an inverted list: scrolls to its newest row whenever that is laid out, and to
 * the row's first line if it is taller than the list.
 */
export function useNewestInView(margin: number, scroller?: Ref<Scroller>) {
  const list = useRef<FlatList>(null);
  const heights = useRef({ list: 0, newest: 0 }).current;

  function reveal() {
    if (heights.list > 0) {
      const offset = Math.max(0, heights.newest + 2 * margin - heights.list);
      list.current?.scrollToOffset({ offset, animated: false });
    }
  }
  useImperativeHandle(scroller, () => ({ scrollToTop: reveal }));

  return {
    list,
    onListLayout({ nativeEvent }: LayoutChangeEvent) {
      // Later changes, such as the keyboard's, must not move what is being read.
      const isFirst = heights.list === 0;
      heights.list = nativeEvent.layout.height;
      if (isFirst) {
        reveal();
      }
    },
    onNewestLayout({ nativeEvent }: LayoutChangeEvent) {
      heights.newest = nativeEvent.layout.height;
      reveal();
    },
  };
}

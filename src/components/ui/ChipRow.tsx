import {
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';
import { space } from '../../theme/measures';
import { useSidewaysWheel } from './useSidewaysWheel';

interface Props {
  /** Names the group for a screen reader. */
  label: string;
  /** Wrap onto more lines. Otherwise the row scrolls, from edge to edge. */
  wrap?: boolean;
  /** Lies over the map. */
  floating?: boolean;
  /** A chip to scroll into view, whenever `key` changes. */
  inView?: { chip: RefObject<View | null>; key: unknown };
  children: ReactNode;
}

function ScrollingRow({ label, floating, inView, children }: Props) {
  // Slower to set up, but without it a touch on the row can reach the map's gesture on Android.
  const Scroller = floating ? GestureScrollView : ScrollView;
  const { chip, key } = inView ?? {};
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const frame = useRef({ offset: 0, width: 0 }).current;
  useSidewaysWheel(scroller);

  const reveal = useCallback(() => {
    if (row.current && frame.width > 0) {
      chip?.current?.measureLayout(row.current, (left, _top, width) => {
        const least = left + width + space.m - frame.width;
        const x = Math.min(Math.max(frame.offset, least), left - space.m);
        if (x !== frame.offset) {
          scroller.current?.scrollTo({ x });
        }
      });
    }
  }, [chip, frame]);
  useEffect(reveal, [reveal, key]);

  return (
    <Scroller
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (frame.offset = event.nativeEvent.contentOffset.x)}
      onLayout={event => {
        frame.width = event.nativeEvent.layout.width;
        reveal();
      }}
      style={styles.scroller}
    >
      <View ref={row} role="group" aria-label={label} style={styles.line}>
        {children}
      </View>
    </Scroller>
  );
}

export function ChipRow(props: Props) {
  return props.wrap ? (
    <View role="group" aria-label={props.label} style={styles.lines}>
      {props.children}
    </View>
  ) : (
    <ScrollingRow {...props} />
  );
}

const chips = { flexDirection: 'row', columnGap: space.s } as const;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { ...chips, paddingHorizontal: space.m },
  lines: { ...chips, flexWrap: 'wrap' },
});

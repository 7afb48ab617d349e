import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { useSidewaysWheel } from './useSidewaysWheel';

interface Props {
  /** Names the group for a screen reader. */
  label: string;
  /** Wrap onto more lines. Otherwise the row scrolls, from edge to edge. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  useSidewaysWheel(scroller);
  const row = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, wrap ? styles.wrapping : styles.gutter]}
    >
      {children}
    </View>
  );
  return wrap ? (
    row
  ) : (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.s },
  wrapping: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: space.m },
});

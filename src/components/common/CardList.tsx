import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';

const Gap = () => <View style={styles.gap} />;
// A changed list should show its new top rows, not stay on the row that was first.
const UNANCHORED = { disabled: true };
// FlashList otherwise mounts and measures its first screenful two rows at a time.
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** A recycling list of cards in the page's gutter. */
export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      overrideProps={FIRST_BATCH}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.m },
  gap: { height: space.row },
});

import { memo, useMemo, type Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { hasFailed, type Message } from '../../../domain/chat';
import { space } from '../../../theme/measures';
import { useNewestInView, type Scroller } from '../hooks/useNewestInView';
import { Bubble } from './Bubble';

export interface TranscriptProps {
  /** At least one. */
  messages: Message[];
  awaitedId?: string;
  /** By their questions' ids. */
  unsavedReplies: Record<string, string | undefined>;
  canRetry: boolean;
  onRetry: (message: Message) => void;
  scroller?: Ref<Scroller>;
}

// Rough, and on the side of drawing too many.
const LINES_IN_VIEW = 32;
const LETTERS_IN_LINE = 40;

/** How many messages above the newest the first frame needs. Long replies leave room for few. */
function olderInView(messages: Message[]) {
  let count = 0;
  for (let lines = 0; lines < LINES_IN_VIEW && count < messages.length;) {
    const { text } = messages[messages.length - ++count];
    lines += 1 + Math.ceil(text.length / LETTERS_IN_LINE);
  }
  return Math.max(1, count - 1);
}

export const Transcript = memo((props: TranscriptProps) => {
  const { messages, awaitedId, unsavedReplies, canRetry, onRetry } = props;
  const newest = messages[messages.length - 1];
  const older = useMemo(() => messages.slice(0, -1).reverse(), [messages]);
  const { list, onListLayout, onNewestLayout } = useNewestInView(
    space.m,
    props.scroller,
  );

  function bubble(message: Message) {
    const failed = hasFailed(message, awaitedId);
    const cause = unsavedReplies[message.id] ? 'unsaved' : 'unanswered';
    return (
      <Bubble
        message={message}
        awaited={message.id === awaitedId && message.status === 'sending'}
        failure={failed ? cause : undefined}
        canRetry={failed && canRetry}
        onRetry={onRetry}
      />
    );
  }

  return (
    // Inverted, it opens on the latest message and stays there when the keyboard rises.
    <FlatList
      ref={list}
      inverted
      testID="transcript"
      tabIndex={0}
      onLayout={onListLayout}
      // A header is measured even when the list is scrolled far from it.
      ListHeaderComponent={
        <View key={newest.id} onLayout={onNewestLayout}>
          {bubble(newest)}
        </View>
      }
      data={older}
      initialNumToRender={olderInView(messages)}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => bubble(item)}
    />
  );
});

const styles = StyleSheet.create({
  content: { padding: space.m, gap: space.row },
});

import { useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type FlatListProps,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, radius, space } from '../../theme/measures';
import { themedStyles } from '../../theme/themedStyles';
import { Icon } from '../ui/Icon';
import { Trash } from '../ui/Trash';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 64;
/** A two-line row and its gap. */
const USUAL_ROW_HEIGHT = 77;
/** The page's own header, and about that of a list that has one. */
const ROOM_ABOVE = { page: 70, listHeader: 280 };

function Sliding(props: {
  offset: SharedValue<number>;
  children: ReactElement;
}) {
  const { offset, children } = props;
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return (
    <>
      <View style={styles.behind}>
        <Icon shape={Trash} color="onDanger" />
      </View>
      <Animated.View style={slide}>{children}</Animated.View>
    </>
  );
}

interface Props<Item> extends Omit<FlatListProps<Item>, 'renderItem'> {
  renderRow: (item: Item) => ReactElement;
  /** Asks for the deletion; the row itself slides back. */
  onDelete: (item: Item) => void;
}

/**
 * A list of cards that a swipe to the left deletes. It has one gesture, and only the row
 * under the finger is animated. That row is mounted afresh, so letting go does not press it.
 * Not a FlashList, which measures its rows in several passes before it shows any.
 */
export function SwipeList<Item extends { id: string }>(props: Props<Item>) {
  const { renderRow, onDelete, ...list } = props;
  const styles = useStyles();
  const touched = useRef<Item>(undefined);
  const swiped = useRef<Item>(undefined);
  const [sliding, setSliding] = useState<Item>();
  const offset = useSharedValue(0);

  const swipe = useMemo(() => {
    // Held from the start, since another finger may touch another row meanwhile.
    const start = () => setSliding((swiped.current = touched.current));
    const ask = () => swiped.current && onDelete(swiped.current);
    const end = () => setSliding(undefined);
    return Gesture.Pan()
      .withTestId('swipe')
      .activeOffsetX(-START_DISTANCE)
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(() => scheduleOnRN(start))
      .onUpdate(event => offset.set(Math.min(0, event.translationX)))
      .onEnd((event, completed) => {
        if (completed && event.translationX < -DELETE_DISTANCE) {
          scheduleOnRN(ask);
        }
        offset.set(
          withTiming(0, { duration: motion.exit }, back => {
            if (back) {
              scheduleOnRN(end);
            }
          }),
        );
      });
  }, [offset, onDelete]);

  // A touch is offered to the list and then to its row, and neither takes it.
  const noteTouch = (item?: Item) => () => {
    touched.current = item;
    return false;
  };
  const room =
    useWindowDimensions().height -
    ROOM_ABOVE.page -
    (list.ListHeaderComponent ? ROOM_ABOVE.listHeader : 0);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View onStartShouldSetResponderCapture={noteTouch()} style={styles.frame}>
        <FlatList
          initialNumToRender={Math.max(1, Math.ceil(room / USUAL_ROW_HEIGHT))}
          maxToRenderPerBatch={2}
          windowSize={3}
          contentContainerStyle={styles.content}
          {...list}
          renderItem={({ item }) => (
            <View
              onStartShouldSetResponderCapture={noteTouch(item)}
              style={styles.row}
            >
              {item === sliding ? (
                <Sliding offset={offset}>{renderRow(item)}</Sliding>
              ) : (
                renderRow(item)
              )}
            </View>
          )}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { flex: 1 },
  content: { padding: space.m, paddingBottom: space.m - space.row },
  row: { marginBottom: space.row },
  behind: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.danger,
  },
}));

import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { wait } from './app';

/** Drags the row that shows `text` to the left. */
export async function swipeAway(text, distance = 120) {
  let row = screen.getByText(text);
  while (!row.props.onStartShouldSetResponderCapture) {
    row = row.parent;
  }
  row.props.onStartShouldSetResponderCapture();
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ]),
  );
  await wait(200);
}

// Drives the map through its real gesture handler, with the events that the native side sends.
import { act, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getCountry } from '../src/domain/catalogue';
import { nearestX, project } from '../src/domain/map/projection';

const TOUCH = { down: 1, move: 2, up: 3 };

const emit = (name, event) =>
  act(() => {
    const { handlerTag } = getByGestureTestId('world-map');
    DeviceEventEmitter.emit(name, { handlerTag, ...event });
  });

function touches(eventType, spots) {
  const allTouches = spots.map((spot, id) => ({ id, ...spot }));
  emit('onGestureHandlerEvent', {
    eventType,
    allTouches,
    changedTouches: allTouches,
  });
}

/** Puts fingers down on the first list of spots, moves them through the rest, and lifts them. */
export function touchMap(first, ...moves) {
  holdMap(first);
  moves.forEach(spots => touches(TOUCH.move, spots));
  releaseMap(moves.at(-1) ?? first);
}

export const holdMap = spots => touches(TOUCH.down, spots);

export function releaseMap(spots, velocityX = 0) {
  touches(TOUCH.up, spots);
  emit('onGestureHandlerStateChange', {
    oldState: State.ACTIVE,
    state: State.END,
    velocityX,
    velocityY: 0,
  });
}

/** Lets the map's timers and animations run, on real or fake timers. */
const letMapRun = milliseconds =>
  act(() =>
    'clock' in setTimeout
      ? jest.advanceTimersByTimeAsync(milliseconds)
      : new Promise(resolve => setTimeout(resolve, milliseconds)),
  );

/** Where the map's top left corner is on the screen, and its scale. */
export function paintedCamera() {
  const camera = screen.getByTestId('map-camera', {
    includeHiddenElements: true,
  });
  const { translateX, translateY, scaleX } = Object.assign(
    {},
    ...getAnimatedStyle(camera).transform,
  );
  return { x: translateX, y: translateY, zoom: scaleX };
}

export function spotOf(place) {
  const { x, y, zoom } = paintedCamera();
  const point = project(place);
  const middle = (Dimensions.get('window').width / 2 - x) / zoom;
  return { x: x + nearestX(point.x, middle) * zoom, y: y + point.y * zoom };
}

/** Taps a place, and waits until a double tap is ruled out. */
export async function tapMapAt(place) {
  touchMap([spotOf(place)]);
  // The touch reaches the JavaScript thread a moment after the UI thread.
  await letMapRun(0);
  await letMapRun(320);
}

export const tapCountryOnMap = iso2 => tapMapAt(getCountry(iso2).centroid);

/** A country's fill on the Map tab, written as the palette writes it. It has to be in view. */
export function fillOnMap(iso2) {
  const hidden = { includeHiddenElements: true };
  const fills = within(screen.getByTestId('world-map', hidden))
    .getAllByTestId(new RegExp(`^lands.* ${iso2}\\b`), hidden)
    .map(({ props }) => (props.fill.payload + 2 ** 32).toString(16))
    .map(argb => `#${argb.slice(-6).toUpperCase()}`);
  // More than one, if any tile has been left behind.
  return [...new Set(fills)].join();
}

import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getCountry } from '../src/domain/catalogue';
import { palettes } from '../src/theme/palette';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  restartApp,
  stampCountry,
  textOf,
  stampVisit,
  wait,
} from '../test-support/app';
import {
  fillOnMap,
  holdMap,
  paintedCamera,
  releaseMap,
  spotOf,
  tapCountryOnMap,
  tapMapAt,
  touchMap,
} from '../test-support/map';

const { primary, mapUnexplored, mapOtherLand, mapSelected } = palettes.light;
const BRAZIL = getCountry('BR').centroid;
const isDetailOpen = () =>
  !!screen.queryByRole('button', { name: 'Stamp visit' });
const beside = ({ x, y }, dx, dy = 0) => ({ x: x + dx, y: y + dy });

function expectAt(place, spot) {
  expect(spotOf(place).x).toBeCloseTo(spot.x);
  expect(spotOf(place).y).toBeCloseTo(spot.y);
}

beforeEach(launchApp);

test('a first stamp fills that country alone, and is marked for a moment', async () => {
  const before = paintedCamera();
  expect(screen.getByText('Tap a country to stamp it')).toBeOnTheScreen();
  await tapCountryOnMap('LS');
  await stampVisit('2023-05-14');
  await press('Back');

  expect(fillOnMap('LS')).toBe(primary);
  expect(fillOnMap('ZA')).toBe(mapUnexplored);
  expect(screen.getByTestId('earned-LS')).toBeTruthy();
  expect(screen.getByLabelText(/World map: 1 of 199/)).toBeTruthy();
  expect(screen.queryByText('Tap a country to stamp it')).toBeNull();
  await wait(2500);
  expect(screen.queryByTestId('earned-LS')).toBeNull();
  expect(paintedCamera()).toEqual(before);
});

test('Greenland explains itself, and open sea does nothing', async () => {
  await tapMapAt({ lat: 72, lng: -40 });
  expect(
    screen.getByText('Greenland is not one of the 199 countries'),
  ).toBeTruthy();
  expect(fillOnMap('GL')).toBe(mapOtherLand);
  await tapMapAt({ lat: -45, lng: -125 });
  expect(isDetailOpen()).toBe(false);
});

const isOutlined = code =>
  screen.queryAllByTestId(`outline-${code}`).length > 0;

test('a tap highlights as the finger lifts, and opens once a double tap is ruled out', async () => {
  touchMap([spotOf(BRAZIL)]);
  await wait();
  expect(isOutlined('BR')).toBe(true);
  await wait(250);
  expect(isDetailOpen()).toBe(false);
  await wait(30);
  expect(isDetailOpen()).toBe(true);
});

test('a resting finger is told what is under it, and a drag is not', async () => {
  const spot = spotOf(BRAZIL);
  holdMap([spot]);
  await wait(80);
  expect(isOutlined('BR')).toBe(false);
  await wait(50);
  expect(isOutlined('BR')).toBe(true);
  expect(textOf('finger-name')).toBe('Brazil');
  releaseMap([spot]);
  await wait();
  expect(screen.queryByTestId('finger-name')).toBeNull();
});

test('a tap followed at once by a tab press opens only the tab', async () => {
  touchMap([spotOf(BRAZIL)]);
  await wait();
  await openTab('Stats');
  await wait(1000);
  expect(isDetailOpen()).toBe(false);
});

test.each([80, 275])(
  'a double tap %s ms apart zooms in there and opens nothing',
  async gap => {
    const { zoom } = paintedCamera();
    const spot = spotOf(BRAZIL);
    touchMap([spot]);
    await wait(gap);
    touchMap([spot]);
    await wait(1000);
    expect(paintedCamera().zoom).toBeCloseTo(2 * zoom);
    expectAt(BRAZIL, spot);
    expect(isDetailOpen()).toBe(false);
  },
);

test('a drag and a pinch carry the point under the fingers, and open nothing', async () => {
  await press('South America');
  await wait(1000);
  const start = spotOf(BRAZIL);
  const spot = beside(start, 60, -30);
  touchMap([start], [spot]);
  await wait(500);
  expectAt(BRAZIL, spot);

  touchMap(
    [beside(spot, -20), beside(spot, 20)],
    [beside(spot, -80, 50), beside(spot, 80, 50)],
  );
  await wait(500);
  expectAt(BRAZIL, beside(spot, 0, 50));
  expect(screen.getByTestId('name-BR')).toBeTruthy();
  expect(isDetailOpen()).toBe(false);
});

test('"Show on map" frames and outlines the country', async () => {
  await openCountry('SM');
  await press('Show on map');
  await wait(1000);
  expect(paintedCamera().zoom).toBeCloseTo(48);
  expect(isOutlined('SM')).toBe(true);
  expect(screen.getByTestId('name-SM')).toBeTruthy();
  expect(screen.getByTestId('name-IT')).toBeTruthy();
  await tapMapAt({ lat: 43.9, lng: 14.2 });
  expect(isOutlined('SM')).toBe(false);
});

test.each(['US', 'KI'])(
  'a first stamp on %s, out of view, flies there',
  async iso2 => {
    await press('Europe');
    await wait(1000);
    await stampCountry(iso2, '2020-02-02');
    await openTab('Map');
    await wait(1000);
    const { x } = spotOf(getCountry(iso2).centroid);
    expect(x).toBeGreaterThan(0);
    expect(x).toBeLessThan(Dimensions.get('window').width);
  },
);

test('it opens filling the height, reopens where it was left, and an erase forgets that', async () => {
  const home = paintedCamera();
  expect(home.y).toBeCloseTo(0);
  await press('Oceania');
  await wait(1000);
  const spot = spotOf(getCountry('FJ').centroid);
  await restartApp();
  expectAt(getCountry('FJ').centroid, spot);

  await openTab('Profile');
  for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
    await press(name);
    await wait(1000);
  }
  await restartApp();
  expect(paintedCamera()).toEqual(home);
});

test('+ and − are off at the ends of the zoom', async () => {
  await press('World');
  await wait(1000);
  expect(button('Zoom out')).toBeDisabled();
  for (let step = 0; step < 7; step++) {
    await press('Zoom in');
  }
  await wait(1000);
  expect(button('Zoom in')).toBeDisabled();
  expect(button('Zoom out')).toBeEnabled();
});

test('while selecting, quick taps pick neighbours, and a double tap only zooms', async () => {
  const tap = async iso2 => {
    touchMap([spotOf(getCountry(iso2).centroid)]);
    await wait(100);
  };
  await press('Stamp countries');
  for (const iso2 of ['BE', 'NL', 'DE', 'BE']) {
    await tap(iso2);
  }
  const { zoom } = paintedCamera();
  await tap('FR');
  await tap('FR');
  await wait(1000);
  expect(paintedCamera().zoom).toBeCloseTo(2 * zoom);
  expect(['BE', 'NL', 'DE', 'FR'].map(fillOnMap)).toEqual([
    mapUnexplored,
    mapSelected,
    mapSelected,
    mapUnexplored,
  ]);
  expect(textOf('selection-bar')).toContain('2');

  await press('Continue');
  await press('Save');
  expect(['NL', 'DE'].map(fillOnMap)).toEqual([primary, primary]);
  expect(button('Stamp countries')).toBeOnTheScreen();
});

test('the Stats map shows a dot for a visited country that is too small to see', async () => {
  await stampCountry('JM', '2020-02-02');
  await openTab('Stats');
  expect(screen.getByTestId('dots JM')).toBeTruthy();
});

test('a screen reader can zoom, move and reach the list', async () => {
  const perform = async actionName => {
    fireEvent(screen.getByTestId('world-map'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await wait(500);
    return paintedCamera();
  };
  const { zoom } = paintedCamera();
  const zoomed = await perform('zoomIn');
  expect(zoomed.zoom).toBeCloseTo(2 * zoom);
  expect((await perform('east')).x).toBeLessThan(zoomed.x);
  await press('Show as a list');
  expect(screen.getByLabelText('Search countries')).toBeTruthy();
});

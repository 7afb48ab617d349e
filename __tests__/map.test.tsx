import { fireEvent, screen } from '@testing-library/react-native';
import { getCountry } from '../src/domain/catalogue';
import { palettes } from '../src/theme/palette';
import {
  launchApp,
  openCountry,
  press,
  stampVisit,
  wait,
} from '../test-support/app';
import {
  fillOnMap,
  paintedCamera,
  spotOf,
  tapCountryOnMap,
  tapMapAt,
  touchMap,
} from '../test-support/map';

const { primary, mapUnexplored, mapOtherLand } = palettes.light;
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
  await tapCountryOnMap('LS');
  await stampVisit('2023-05-14');
  await press('Back');

  expect(fillOnMap('LS')).toBe(primary);
  expect(fillOnMap('ZA')).toBe(mapUnexplored);
  expect(screen.getByTestId('earned-LS')).toBeTruthy();
  expect(screen.getByLabelText(/World map: 1 of 199/)).toBeTruthy();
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

test('a tap highlights at once and opens within 200 ms', async () => {
  touchMap([spotOf(BRAZIL)]);
  await wait();
  expect(screen.getByTestId('outline-BR')).toBeTruthy();
  expect(isDetailOpen()).toBe(false);
  await wait(170);
  expect(isDetailOpen()).toBe(true);
});

test('a double tap zooms in there and opens nothing', async () => {
  const { zoom } = paintedCamera();
  const spot = spotOf(BRAZIL);
  touchMap([spot]);
  await wait(80);
  touchMap([spot]);
  await wait(1000);
  expect(paintedCamera().zoom).toBeCloseTo(2 * zoom);
  expectAt(BRAZIL, spot);
  expect(isDetailOpen()).toBe(false);
});

test('a drag and a pinch carry the point under the fingers, and open nothing', async () => {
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
  expect(paintedCamera().zoom).toBeCloseTo(24);
  expect(screen.getByTestId('outline-SM')).toBeTruthy();
  expect(screen.getByTestId('name-IT')).toBeTruthy();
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

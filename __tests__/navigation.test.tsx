import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openCountry,
  openTab,
  press,
  stampVisit,
  textOf,
  type,
  wait,
} from '../test-support/app';

const EVERYWHERE = { includeHiddenElements: true };
const presentations = () =>
  screen.root
    .findAll(
      node => /^RNS(Modal)?Screen$/.test(node.type) && node.props.screenId,
    )
    .map(node => node.props.stackPresentation);

beforeEach(launchApp);

test('a tab is built only once it is opened', async () => {
  await wait(10_000);
  expect(screen.queryByTestId('country-list', EVERYWHERE)).toBeNull();
  await openTab('Countries');
  await openTab('Map');
  expect(screen.getByTestId('country-list', EVERYWHERE)).toBeTruthy();
});

test('a covered screen sits out a save, and has it when it is seen again', async () => {
  await openTab('Stats');
  await openCountry('FR');
  await stampVisit('2023-05-14');
  expect(screen.getByTestId('count-visited', EVERYWHERE)).toHaveTextContent(
    '0',
  );
  expect(screen.getByTestId('country-FR', EVERYWHERE)).toHaveTextContent(
    /Unexplored/,
  );

  await press('Back');
  expect(textOf('country-FR')).toBe('France Visited');
  await openTab('Stats');
  expect(textOf('count-visited')).toBe('1');
});

test('the covered map sits out a selection, also when a sheet opens', async () => {
  await openTab('Countries');
  await press('Select countries to stamp');
  await press(screen.getByTestId('country-AF'));
  await press('Continue');
  expect(screen.getAllByTestId('selection-bar', EVERYWHERE)).toHaveLength(1);
  await press('Close');
  await openTab('Map');
  expect(textOf('selection-bar')).toMatch('1 selected');
});

test('an erase drops a search, and stays on Profile', async () => {
  await openTab('Countries');
  await type('Search countries', 'peru');
  await openTab('Profile');
  for (const name of ['Erase all data', 'Continue', 'Erase everything']) {
    await press(name);
  }
  expect(screen.getByTestId('tab-Profile')).toBeSelected();
  await openTab('Countries');
  expect(screen.getByTestId('country-AF')).toBeOnTheScreen();
});

test('on iOS a page is pushed, but presented when a sheet is open', async () => {
  await openCountry('FR');
  await stampVisit('2023-05-14');
  await press(screen.getByTestId('stamp'));
  await press('Move to another country');
  expect(presentations()).toEqual([
    'push',
    'push',
    'transparentModal',
    'fullScreenModal',
  ]);
});

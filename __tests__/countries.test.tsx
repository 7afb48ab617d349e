import { screen } from '@testing-library/react-native';
import {
  button,
  launchApp,
  openCountry,
  openTab,
  press,
  stampCountry,
  textsOfAll,
  type,
} from '../test-support/app';

const rows = () => textsOfAll(/^country-[A-Z]{2}$/);

beforeEach(launchApp);

test('check 7: 日本 lists Japan first, and with Europe nothing', async () => {
  await openTab('Profile');
  await press('简体中文');
  await openTab('国家/地区');
  await type('搜索国家/地区', '日本');
  expect(rows()).toEqual(['日本 未探索']);
  await press('欧洲');
  expect(screen.getByText('没有匹配的国家/地区')).toBeOnTheScreen();
  await press('清除筛选');
  expect(rows()[0]).toBe('阿尔巴尼亚 未探索');
  expect(button('欧洲')).not.toBeSelected();
});

test('status and continent chips narrow the list together', async () => {
  await stampCountry('FR', '2023-05-14');
  await stampCountry('JP', '2023-05-14');
  await openCountry('PE');
  await press('Add to wish list');
  await press('Back');
  await press('Clear search');
  await press('Visited');
  expect(rows()).toEqual(['France Visited', 'Japan Visited']);
  await press('Asia');
  expect(rows()).toEqual(['Japan Visited']);
  await press('Wish');
  expect(screen.getByText('No countries match')).toBeOnTheScreen();
  await press('South America');
  expect(rows()).toEqual(['Peru Wish']);
});

test('the query and filters survive Country Detail, and the row shows its change', async () => {
  await openTab('Countries');
  await type('Search countries', 'guinea');
  await press('Oceania');
  await press(/Papua New Guinea/);
  await press('Add to wish list');
  await press('Back');
  expect(rows()).toEqual(['Papua New Guinea Wish']);
});

test('a land that is on the map but not in the list is said to be so', async () => {
  await openTab('Countries');
  await type('Search countries', 'Greenland');
  expect(screen.getByText(/^Greenland .*199/)).toBeOnTheScreen();
  await press('Clear filters');
  expect(rows()[0]).toBe('Afghanistan Unexplored');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { StatusBar, StyleSheet } from 'react-native';
import { palettes } from '../src/theme/palette';
import {
  button,
  changeDevice,
  launchApp,
  openCountry,
  openTab,
  press,
  readStats,
  restartApp,
  stampCountry,
  textsOfAll,
  type,
  wait,
} from '../test-support/app';
import { fillOnMap } from '../test-support/map';
import { disk } from '../test-support/nativeSqlite';

const LIGHT_ONLY = Object.values(palettes.light).filter(
  color => !Object.values(palettes.dark).includes(color),
);

/** The light theme's colours in any mounted screen's styles. */
function lightColorsInUse() {
  const styles = JSON.stringify(
    screen.root
      .findAll(node => typeof node.type === 'string')
      .map(node => StyleSheet.flatten(node.props.style)),
  );
  return LIGHT_ONLY.filter(color => styles.includes(color));
}

beforeEach(launchApp);

test('check 11: Dark redraws every open screen at once, and outlasts a restart', async () => {
  const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle');
  await stampCountry('FR', '2023-05-14');
  for (const tab of ['Assistant', 'Stats', 'Profile']) {
    await openTab(tab);
  }
  await press('Light');
  expect(lightColorsInUse()).toContain(palettes.light.page);

  await press('Dark');
  expect(lightColorsInUse()).toEqual([]);
  expect(setBarStyle).toHaveBeenLastCalledWith('light-content');
  await openTab('Map');
  expect(fillOnMap('FR')).toBe(palettes.dark.primary);

  await restartApp();
  expect(lightColorsInUse()).toEqual([]);
  expect(fillOnMap('FR')).toBe(palettes.dark.primary);
});

test('theme and language are right before the database opens', async () => {
  await openTab('Profile');
  await press('Dark');
  await press('繁體中文');
  disk.failing = /user_version/;
  await restartApp();
  expect(screen.getByText('無法開啟旅行資料')).toBeOnTheScreen();
  expect(lightColorsInUse()).toEqual([]);
});

test('System follows the phone live, and a choice does not', async () => {
  await openTab('Profile');
  await changeDevice({
    colorScheme: 'dark',
    locale: { languageCode: 'zh', countryCode: 'HK' },
  });
  expect(screen.getByText('你的旅程從第一個印章開始')).toBeOnTheScreen();
  expect(lightColorsInUse()).toEqual([]);

  await press('English');
  await press('Light');
  await changeDevice({ locale: { languageCode: 'zh', countryCode: 'CN' } });
  expect(
    screen.getByText('Your journey starts with the first stamp'),
  ).toBeOnTheScreen();
  expect(lightColorsInUse()).toContain(palettes.light.page);
});

test('names, dates and plurals follow the language without Intl.PluralRules', async () => {
  await stampCountry('IT', '2023-05-14');
  await stampCountry('FR', '2023-06-01');
  await stampCountry('JP', '2024-01-02');
  await openTab('Profile');
  expect(textsOfAll('timeline-year')).toEqual([
    '2024 1 new country Japan',
    '2023 2 new countries Italy, France',
  ]);
  await press('繁體中文');
  expect(textsOfAll('timeline-year')).toEqual([
    '2024 新增 1 個國家/地區 日本',
    '2023 新增 2 個國家/地區 義大利、法國',
  ]);
  expect(textsOfAll('recent-stamp')[0]).toBe('日本 2024年1月2日');
});

test('check 12: erasing asks twice, and leaves the first run and no trace', async () => {
  await stampCountry('FR', '2023-05-14', 'secret picnic');
  await openCountry('JP');
  await press('Add to wish list');
  await press('Ask assistant');
  await type('Message', 'secret question '.repeat(250));
  await press('Send');
  await openTab('Profile');
  await press('Dark');

  await press('Erase all data');
  await press('Continue');
  await press('Cancel');
  expect(disk.bytes().includes('secret picnic')).toBe(true);

  await press('简体中文');
  await press('清除所有数据');
  await press('继续');
  await press('全部清除');
  expect(screen.getByText('All data erased')).toBeOnTheScreen();
  expect(disk.bytes().includes('secret')).toBe(false);
  expect(disk.run('SELECT * FROM sends')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(button('Dark')).not.toBeSelected();

  await wait(3000);
  expect(await readStats()).toEqual({
    percent: '0%',
    visited: 0,
    wish: 0,
    stamps: 0,
  });
  expect(screen.getByText('Stamp your first country')).toBeOnTheScreen();
  await openTab('Countries');
  expect(screen.getByText('Afghanistan')).toBeOnTheScreen();
  await openTab('Assistant');
  expect(screen.getByText('Ask about your next trip')).toBeOnTheScreen();
  expect(button('Choose a country')).toBeOnTheScreen();
});

test('Profile says where the data lives, and opens the credits', async () => {
  await openTab('Profile');
  expect(
    screen.getByText('Your travel data lives only on this device.'),
  ).toBeOnTheScreen();
  await press('Credits');
  expect(screen.getByText(/Pretendard/)).toBeOnTheScreen();
  expect(screen.getByText(/Natural Earth/)).toBeOnTheScreen();
});

// Everything that the Jest tests replace. Above this edge, the app is the real one.
import { AppState, NativeModules, TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { device } from './device';
import { documents, FileAccess, RNDocumentPicker } from './nativeFiles';
import { disk, nativeSqlite } from './nativeSqlite';

const mockDevice = device;

setUpTests();
Object.assign(NativeModules, {
  SQLite: nativeSqlite,
  FileAccess,
  RNDocumentPicker,
});

// React Native's stand-in for a text field lacks this method.
TextInput.prototype.setSelection = jest.fn();

// Hermes has none of these.
delete Intl.PluralRules;
delete Intl.Segmenter;

jest.mock('zustand/vanilla', () => ({
  createStore: require('./memory').listing(
    jest.requireActual('zustand/vanilla').createStore,
  ),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [mockDevice.locale],
  getTimeZone: () => mockDevice.timeZone,
}));
jest.mock('@react-native-community/netinfo', () => ({
  ...require('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener(listener) {
    const report = () => listener({ isConnected: mockDevice.online });
    report();
    return mockDevice.onChange(report);
  },
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: () =>
    require('react').useSyncExternalStore(
      mockDevice.onChange,
      () => mockDevice.colorScheme,
    ),
}));
AppState.addEventListener.mockImplementation((_event, listener) => ({
  remove: device.onChange(() => listener('active')),
}));

// No layout engine runs here, so FlashList is told its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(700),
    measureFirstChildLayout: box(700),
    measureItemLayout: box(70),
  };
});

// In place of a developer's own .env. launchApp answers this address with the stand-in.
jest.mock('../src/api/buildSettings', () => ({
  buildSettings: { relayAddress: 'https://relay.test' },
}));

// The app's log of failures, which many tests cause on purpose.
const { warn } = console;
console.warn = (line, ...more) =>
  /^Failed (write|read|launch|file)/.test(line)
    ? device.log.push(line)
    : warn(line, ...more);

beforeEach(() => {
  device.reset();
  disk.wipe();
  documents.reset();
  return require('@react-native-async-storage/async-storage').default.clear();
});

import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { findCountry } from '../domain/catalogue';
import type { StackRoutes } from '../types/routes';

const PAGES = /^\/(map|countries|assistant|stats|profile|stamps|credits)$/;

// Sheets and choosers have addresses for Back's sake. A reload opens the screen under them.
const UNDERNEATH: Record<string, string> = {
  '': '/map',
  '/index.html': '/map',
  '/trip': '/map',
  '/surprise': '/map',
  '/assistant/history': '/assistant',
  '/assistant/country': '/assistant',
};

/** Any address, as one that the navigator can open. */
function knownAddress(address: string) {
  const { pathname, searchParams } = new URL(
    `${location.origin}/${address.replace(/^\/+/, '')}`,
  );
  const typed = pathname.toLowerCase().replace(/\/+$/, '');
  const page = UNDERNEATH[typed] ?? typed;
  const country = findCountry(
    /^\/country\/(\w\w)(\/stamp|\/stamp\/move)?$/.exec(page)?.[1].toUpperCase(),
  );
  if (country) {
    return `/country/${country.iso2}`;
  }
  const query = [...searchParams].filter(([name, value]) =>
    page === '/stamps'
      ? name === 'year' && /^\d{4}$/.test(value)
      : page === '/map' && ['lat', 'lng', 'zoom'].includes(name),
  );
  if (query.length) {
    return `${page}?${new URLSearchParams(query)}`;
  }
  return PAGES.test(page) ? page : '/not-found';
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getStateFromPath: (address, options) =>
    getStateFromPath(knownAddress(address), options),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: 'map',
          Countries: 'countries',
          Assistant: 'assistant',
          Stats: 'stats',
          Profile: 'profile',
        },
      },
      CountryDetail: 'country/:iso2',
      StampSheet: 'country/:iso2/stamp',
      MoveStamp: 'country/:iso2/stamp/move',
      TripSheet: 'trip',
      AllStamps: 'stamps',
      RandomPicker: 'surprise',
      CountryChooser: 'assistant/country',
      ChatHistory: 'assistant/history',
      Credits: 'credits',
      NotFound: 'not-found',
    },
  },
};

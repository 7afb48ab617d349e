import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { findCountry } from '../domain/catalogue';
import type { StackRoutes } from '../types/routes';

const PAGES = /^\/(map|countries|assistant|stats|profile|credits)$/;

// Sheets and choosers have addresses for Back's sake. A reload opens the screen under them.
const UNDERNEATH: Record<string, string> = {
  '': '/map',
  '/index.html': '/map',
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
    /^\/country\/(\w\w)(\/stamp)?$/.exec(page)?.[1].toUpperCase(),
  );
  if (country) {
    return `/country/${country.iso2}`;
  }
  if (page === '/map') {
    const view = [...searchParams].filter(([name]) =>
      ['lat', 'lng', 'zoom'].includes(name),
    );
    return view.length ? `${page}?${new URLSearchParams(view)}` : page;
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
      RandomPicker: 'surprise',
      CountryChooser: 'assistant/country',
      ChatHistory: 'assistant/history',
      Credits: 'credits',
      NotFound: 'not-found',
    },
  },
};

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { NotFound } from '../components/common/NotFound';
import { motion } from '../theme/measures';
import type { Palette, Scheme } from '../theme/palette';
import { usePalette, useScheme } from '../theme/ThemeProvider';
import type { ScreenProps, StackRoutes } from '../types/routes';
import * as screens from './laterScreens';
import { linking } from './linking';
import { ScreenFrame } from './ScreenFrame';
import { PAGES, SHEETS } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function pagePresentation({ routes }: NavigationState, key: string) {
  // Under a card, Android detaches the map, which frees its bitmaps, and a browser
  // drops the covered screen's layout.
  if (Platform.OS !== 'ios') {
    return 'transparentModal';
  }
  // iOS would push a card underneath a sheet that is open.
  const below = routes.slice(
    0,
    routes.findIndex(route => route.key === key),
  );
  return below.some(route => SHEETS.some(name => name === route.name))
    ? 'fullScreenModal'
    : 'card';
}

const pageOptions = (screen: {
  route: { key: string };
  navigation: { getState: () => NavigationState };
}): NativeStackNavigationOptions => ({
  headerShown: false,
  presentation: pagePresentation(
    screen.navigation.getState(),
    screen.route.key,
  ),
  animation: 'slide_from_right',
  animationDuration: motion.enter,
});
const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

function navigationTheme(scheme: Scheme, palette: Palette): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, page, card, text, divider } = palette;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary,
      background: page,
      card,
      text,
      border: divider,
    },
  };
}

const NotFoundScreen = ({ navigation }: ScreenProps<'NotFound'>) => (
  <NotFound onLeave={() => navigation.popTo('Tabs', { screen: 'Map' })} />
);

// A preloaded page is reused for whichever country is opened next, and must start afresh then.
const renderScreen = ({
  route: { params },
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}) => (
  <ScreenFrame key={params && 'iso2' in params ? `${params.iso2}` : undefined}>
    {children}
  </ScreenFrame>
);

// With `getComponent`, a phone runs a screen's code only once it is opened.
const stackScreen = (name: (typeof PAGES | typeof SHEETS)[number]) => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={() => screens[name] as ComponentType}
  />
);

export function RootStack() {
  const scheme = useScheme();
  const palette = usePalette();
  const theme = useMemo(
    () => navigationTheme(scheme, palette),
    [scheme, palette],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={pageOptions} screenLayout={renderScreen}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ presentation: 'card' }}
        />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
        {PAGES.map(stackScreen)}
        <Stack.Group screenOptions={sheetOptions}>
          {SHEETS.map(stackScreen)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

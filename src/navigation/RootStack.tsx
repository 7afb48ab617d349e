import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { NotFound } from '../components/common/NotFound';
import { motion } from '../theme/measures';
import { palettes, type Scheme } from '../theme/palette';
import { useScheme } from '../theme/ThemeProvider';
import type { ScreenProps, StackRoutes } from '../types/routes';
import { laterScreen } from './laterScreen';
import { linking } from './linking';
import { shareState } from './navigatorState';
import { pagePresentation, ScreenFrame } from './ScreenFrame';
import { PAGES, SHEETS } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const pageOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: pagePresentation,
  animation: 'slide_from_right',
  animationDuration: motion.enter,
};
const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

function navigationTheme(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, page, card, text, divider } = palettes[scheme];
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

const renderScreen = (props: { children: ReactElement }) => (
  <ScreenFrame>{props.children}</ScreenFrame>
);

const stackScreen = (name: (typeof PAGES | typeof SHEETS)[number]) => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={() => laterScreen(name) as ComponentType}
  />
);

export function RootStack() {
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={pageOptions}
        layout={shareState}
        screenLayout={renderScreen}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
        {PAGES.map(stackScreen)}
        <Stack.Group screenOptions={sheetOptions}>
          {SHEETS.map(stackScreen)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

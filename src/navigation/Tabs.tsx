import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { MapTab } from '../features/map';
import { useLifecycle } from '../store/lifecycle';
import type { TabRoutes } from '../types/routes';
import * as screens from './laterScreens';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const LATER_TABS = ['Countries', 'Assistant', 'Stats', 'Profile'] as const;

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreen = (props: { children: ReactElement }) => (
  <ScreenFrame>{props.children}</ScreenFrame>
);

export function Tabs() {
  const erasures = useLifecycle(state => state.erasures);
  return (
    <Tab.Navigator
      // Android frees a detached map's bitmaps. On iOS it is a hidden one that loses its views.
      detachInactiveScreens={Platform.OS !== 'android'}
      tabBar={renderTabBar}
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false }}
    >
      {/* An erase also drops what a tab holds for itself: a search, a draft, the map's view. */}
      <Tab.Group navigationKey={String(erasures)}>
        <Tab.Screen name="Map" component={MapTab} />
        {LATER_TABS.map(name => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={() => screens[`${name}Tab`]}
          />
        ))}
      </Tab.Group>
    </Tab.Navigator>
  );
}

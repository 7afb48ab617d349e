import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { createElement, type ReactNode } from 'react';
import { MapTab } from '../features/map';
import type { TabRoutes } from '../types/routes';
import { laterScreen } from './laterScreen';
import { shareState } from './navigatorState';
import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';

const Tab = createBottomTabNavigator<TabRoutes>();

// Not `getComponent`, which the navigator would call at launch for tabs that are not lazy.
const later = (name: `${Exclude<keyof TabRoutes, 'Map'>}Tab`) => () =>
  createElement(laterScreen(name));
const LaterCountriesTab = later('CountriesTab');
const LaterAssistantTab = later('AssistantTab');
const LaterStatsTab = later('StatsTab');
const LaterProfileTab = later('ProfileTab');

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreen = (props: { children: ReactNode }) => (
  <TabFrame>{props.children}</TabFrame>
);

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      layout={shareState}
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen name="Countries" component={LaterCountriesTab} />
      <Tab.Screen name="Assistant" component={LaterAssistantTab} />
      <Tab.Screen name="Stats" component={LaterStatsTab} />
      <Tab.Screen name="Profile" component={LaterProfileTab} />
    </Tab.Navigator>
  );
}

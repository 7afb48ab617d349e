import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Fragment, type ReactNode } from 'react';
import { MapTab } from '../features/map';
import { useLifecycle } from '../store/lifecycle';
import type { TabRoutes } from '../types/routes';
import { laterScreen } from './laterScreen';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** An erase also drops what tabs hold for themselves: a search, a draft, the map's view. */
function FreshAfterErase({ children }: { children: ReactNode }) {
  return (
    <Fragment key={useLifecycle(state => state.erasures)}>{children}</Fragment>
  );
}

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreen = (props: { children: ReactNode }) => (
  <ScreenFrame>
    <FreshAfterErase>{props.children}</FreshAfterErase>
  </ScreenFrame>
);

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Map" component={MapTab} />
      <Tab.Screen
        name="Countries"
        getComponent={() => laterScreen('CountriesTab')}
      />
      <Tab.Screen
        name="Assistant"
        getComponent={() => laterScreen('AssistantTab')}
      />
      <Tab.Screen name="Stats" getComponent={() => laterScreen('StatsTab')} />
      <Tab.Screen
        name="Profile"
        getComponent={() => laterScreen('ProfileTab')}
      />
    </Tab.Navigator>
  );
}

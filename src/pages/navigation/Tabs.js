/** @import { BottomTabBarProps } from '@react-navigation/bottom-tabs' */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { TabBar } from '../../components/base/TabBar';
import { NowPage } from '../now/NowPage';
import { RemindersPage } from '../reminders/RemindersPage';
import { RoutePage } from '../route/RoutePage';
import { SettingsPage } from '../settings/SettingsPage';
import { screenLayout } from './hiding';

const Tab = /** @type {typeof createBottomTabNavigator<import('./routes').TabRoutes>} */ (
  createBottomTabNavigator
)();

/** @type {React.ComponentProps<typeof TabBar>['tabs']} */
const TABS = [
  { name: 'Now', icon: 'motorbike' },
  { name: 'Route', icon: 'map-marker-path' },
  { name: 'Reminders', icon: 'bell-outline' },
  { name: 'Settings', icon: 'cog-outline' },
];

const PRELOAD_AFTER_MS = 1000;

/** @param {BottomTabBarProps} props */
function Bar({ state, navigation }) {
  // Route is the slowest tab to draw, so it is drawn while the rider reads Now.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (navigation.getState().index === 0) {
        navigation.preload('Route');
      }
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <TabBar
      tabs={TABS}
      active={state.routes[state.index].name}
      onPick={name => navigation.navigate(name)}
    />
  );
}

/** @param {BottomTabBarProps} props */
const tabBar = props => <Bar {...props} />;

const OPTIONS = { headerShown: false };

export function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={screenLayout} screenOptions={OPTIONS}>
      <Tab.Screen name="Now" component={NowPage} />
      <Tab.Screen name="Route" component={RoutePage} />
      <Tab.Screen name="Reminders" component={RemindersPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

/** @import { BottomTabBarProps } from '@react-navigation/bottom-tabs' */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../../components/base/TabBar';
import { NowPage } from '../now/NowPage';
import { RemindersPage } from '../reminders/RemindersPage';
import { RoutePage } from '../route/RoutePage';
import { SettingsPage } from '../settings/SettingsPage';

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

/** @param {BottomTabBarProps} props */
const tabBar = ({ state, navigation }) => (
  <TabBar
    tabs={TABS}
    active={state.routes[state.index].name}
    onPick={name => navigation.navigate(name)}
  />
);

const OPTIONS = { headerShown: false };

export function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={OPTIONS}>
      <Tab.Screen name="Now" component={NowPage} />
      <Tab.Screen name="Route" component={RoutePage} />
      <Tab.Screen name="Reminders" component={RemindersPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

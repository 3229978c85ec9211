import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { DiscoverScreen } from '../screens/DiscoverScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { PlannerScreen } from '../screens/PlannerScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ToursScreen } from '../screens/ToursScreen';
import type { TabParamList } from './paramLists';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Tours" component={ToursScreen} />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

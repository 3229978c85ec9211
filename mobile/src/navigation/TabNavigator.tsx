import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { EmptyTabScreen } from '../screens/EmptyTabScreen';
import { PlannerScreen } from '../screens/PlannerScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import type { TabParamList } from './paramLists';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={EmptyTabScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Tours" component={EmptyTabScreen} />
      <Tab.Screen name="Places" component={EmptyTabScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

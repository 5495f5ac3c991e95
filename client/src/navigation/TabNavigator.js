import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MapTab } from './MapTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Map" component={MapTab} />
      <Tabs.Screen name="Groups" component={GroupsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

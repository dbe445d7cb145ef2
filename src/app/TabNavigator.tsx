import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/tab-bar/TabBar';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { useReminders } from '../hooks/useReminders';
import type { TabParams } from '../navigation/routes';
import { GearScreen } from '../screens/gear/GearScreen';
import { KitsScreen } from '../screens/kits/KitsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShootsScreen } from '../screens/shoots/ShootsScreen';

const Tab = createBottomTabNavigator<TabParams>();

/** The bottom of the account's stack, so it is mounted for as long as the account is open. */
export const TabNavigator = () => {
  usePhotoUploads();
  useReminders();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Shoots" component={ShootsScreen} />
      <Tab.Screen name="Kits" component={KitsScreen} />
      <Tab.Screen name="Gear" component={GearScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

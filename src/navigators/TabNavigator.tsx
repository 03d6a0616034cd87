import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/common/useAppStore';
import { LockedLicenseScreen } from '@/screens/license/LicenseScreen';
import { OfflineScreen } from '@/screens/offline/OfflineScreen';
import { PositionScreen } from '@/screens/position/PositionScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { selectHasAccess } from '@/store/slices/sessionSlice';

import { NavigateTabs } from './NavigateTabs';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** One route for both screens, because the router reads `initialRouteName` only when it mounts. */
function CenterTab(): ReactElement {
  return useAppSelector(selectHasAccess) ? <PositionScreen /> : <LockedLicenseScreen />;
}

export function TabNavigator(): ReactElement {
  const hasAccess = useAppSelector(selectHasAccess);
  return (
    <Tab.Navigator
      initialRouteName='Position'
      backBehavior='initialRoute'
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {hasAccess && <Tab.Screen name='Navigate' component={NavigateTabs} />}
      <Tab.Screen name='Saved' component={SavedScreen} />
      <Tab.Screen name='Position' component={CenterTab} />
      {hasAccess && <Tab.Screen name='Offline' component={OfflineScreen} />}
      <Tab.Screen name='Settings' component={SettingsScreen} />
    </Tab.Navigator>
  );
}

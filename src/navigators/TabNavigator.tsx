import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { OfflineScreen } from '@/screens/offline/OfflineScreen';
import { PositionScreen } from '@/screens/position/PositionScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName='Position'
      backBehavior='initialRoute'
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name='Saved' component={SavedScreen} />
      <Tab.Screen name='Position' component={PositionScreen} />
      <Tab.Screen name='Offline' component={OfflineScreen} />
    </Tab.Navigator>
  );
}

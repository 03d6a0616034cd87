import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CameraScreen } from '@/screens/camera/CameraScreen';
import { PositionMapScreen } from '@/screens/position/PositionMapScreen';
import { SavedDetailScreen } from '@/screens/saved/SavedDetailScreen';
import { SavedPhotoScreen } from '@/screens/saved/SavedPhotoScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name='Tabs' component={TabNavigator} />
      <Stack.Screen name='PositionMap' component={PositionMapScreen} />
      <Stack.Screen name='Camera' component={CameraScreen} />
      <Stack.Screen name='SavedDetail' component={SavedDetailScreen} />
      <Stack.Screen name='SavedPhoto' component={SavedPhotoScreen} />
    </Stack.Navigator>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/common/useAppStore';
import { PasswordLinkScreen } from '@/screens/auth/PasswordLinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CameraScreen } from '@/screens/camera/CameraScreen';
import { LicenseScreen } from '@/screens/license/LicenseScreen';
import { GuidanceScreen } from '@/screens/navigate/GuidanceScreen';
import { PositionMapScreen } from '@/screens/position/PositionMapScreen';
import { SavedDetailScreen } from '@/screens/saved/SavedDetailScreen';
import { SavedPhotoScreen } from '@/screens/saved/SavedPhotoScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { selectAccessLevel } from '@/store/slices/sessionSlice';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Registers only the screens that the session allows. Those that stay allowed stay open. */
export function RootNavigator(): ReactElement {
  const accessLevel = useAppSelector(selectAccessLevel);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {accessLevel === 'signedOut' ? (
        <>
          <Stack.Screen name='SignIn' component={SignInScreen} />
          <Stack.Screen name='PasswordLink' component={PasswordLinkScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name='Tabs' component={TabNavigator} />
          <Stack.Screen name='SavedDetail' component={SavedDetailScreen} />
          <Stack.Screen name='SavedPhoto' component={SavedPhotoScreen} />
          <Stack.Screen name='License' component={LicenseScreen} />
          <Stack.Screen name='About' component={AboutScreen} />
          <Stack.Screen name='DeleteAccount' component={DeleteAccountScreen} />
        </>
      )}
      {accessLevel === 'active' && (
        <>
          <Stack.Screen name='PositionMap' component={PositionMapScreen} />
          <Stack.Screen name='Guidance' component={GuidanceScreen} />
          <Stack.Screen name='Camera' component={CameraScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

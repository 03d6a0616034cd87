import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Navigate: undefined;
  Saved: undefined;
  Position: undefined;
  Offline: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  PasswordLink: { purpose: 'createAccount' | 'forgotPassword'; email: string };
  Tabs: NavigatorScreenParams<TabParamList>;
  License: undefined;
  About: undefined;
  DeleteAccount: undefined;
  PositionMap: undefined;
  Guidance: undefined;
  SavedDetail: { referenceId: string; isRenaming?: boolean };
  SavedPhoto: { referenceId: string; photoId: string };
  Camera: { referenceId: string } | undefined;
};

// Types `useNavigation` in screens and hooks, which do not import the navigators.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

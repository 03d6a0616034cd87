import type { Route } from '@react-navigation/native';

export interface ScreenProps<Name extends keyof ReactNavigation.RootParamList> {
  route: Route<Name, ReactNavigation.RootParamList[Name]>;
}

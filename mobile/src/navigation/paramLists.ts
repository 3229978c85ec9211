import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Discover: undefined;
  Planner: undefined;
  Tours: undefined;
  Places: undefined;
  Profile: undefined;
};

export type AuthParamList = {
  SignIn: undefined;
  Register: { email: string } | undefined;
  ForgotPassword: { email: string };
  NewPassword: { email: string };
};

export type RootStackParamList = {
  Auth: NavigatorScreenParams<AuthParamList>;
  Navigation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

// Types `useNavigation()` everywhere, in the form that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

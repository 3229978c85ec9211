import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Place } from '@spokeway/core/api/generated';
import type { Position } from '@spokeway/core/geometry/position';

export type TabParamList = {
  Discover: undefined;
  Planner: undefined;
  Tours: undefined;
  Places: { category: Place['category'] } | undefined;
  Profile: undefined;
};

export type AuthParamList = {
  SignIn: undefined;
  Register: { email: string } | undefined;
  ForgotPassword: { email: string };
  NewPassword: { email: string };
};

export type RootStackParamList = {
  About: undefined;
  Auth: NavigatorScreenParams<AuthParamList>;
  BlockedUsers: undefined;
  /** With `position`, the stop that is nearest to it. */
  Departures: { stopId: string } | { position: Position };
  /** Without `position`, the screen asks the device for one. */
  GetHomeByTrain: { position: Position } | undefined;
  MyTours: undefined;
  Navigation: undefined;
  PlaceDetail: { placeId: string };
  PublishTour: { tourId: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TourDetail: { tourId: string };
  TourExperiences: { tourId: string };
  TourMap: { tourId: string };
};

// Types `useNavigation()` everywhere, in the form that React Navigation documents.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

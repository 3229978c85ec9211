import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StopReference } from '@spokeway/core/departures/useStop';
import type { Position } from '@spokeway/core/geometry/position';
import type { PublicKind } from '@spokeway/core/tours/useTourSearch';
import type { PlaceFilter } from '@spokeway/core/places/placeFilter';

export type TabParamList = {
  Discover: undefined;
  Planner: undefined;
  Tours: { kind?: PublicKind } | undefined;
  Places: PlaceFilter | undefined;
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
  Departures: StopReference;
  /** Without `position`, the screen asks the device for one. */
  GetHomeByTrain: { position: Position } | undefined;
  Licenses: undefined;
  MyDownloads: undefined;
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

import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'region',
  'places',
  'geocoding',
  'routing',
  'nodes',
  'transit',
  'auth',
  'account',
  'config',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getRegion: build.query<GetRegionApiResponse, GetRegionApiArg>({
        query: () => ({ url: `/region` }),
        providesTags: ['region'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['region'],
      }),
      listPlaces: build.query<ListPlacesApiResponse, ListPlacesApiArg>({
        query: queryArg => ({
          url: `/places`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            lat: queryArg.lat,
            lon: queryArg.lon,
            category: queryArg.category,
            subcategory: queryArg.subcategory,
            q: queryArg.q,
          },
        }),
        providesTags: ['places'],
      }),
      listPlaceMarkers: build.query<ListPlaceMarkersApiResponse, ListPlaceMarkersApiArg>({
        query: queryArg => ({
          url: `/places/markers`,
          params: {
            category: queryArg,
          },
        }),
        providesTags: ['places'],
      }),
      getPlace: build.query<GetPlaceApiResponse, GetPlaceApiArg>({
        query: queryArg => ({ url: `/places/${encodeURIComponent(String(queryArg))}` }),
        providesTags: ['places'],
      }),
      geocode: build.query<GeocodeApiResponse, GeocodeApiArg>({
        query: queryArg => ({
          url: `/geocode`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
            q: queryArg.q,
          },
        }),
        providesTags: ['geocoding'],
      }),
      reverseGeocode: build.query<ReverseGeocodeApiResponse, ReverseGeocodeApiArg>({
        query: queryArg => ({
          url: `/geocode/reverse`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ['geocoding'],
      }),
      computeRoute: build.query<ComputeRouteApiResponse, ComputeRouteApiArg>({
        query: queryArg => ({ url: `/route`, method: 'POST', body: queryArg }),
        providesTags: ['routing'],
      }),
      listNodes: build.query<ListNodesApiResponse, ListNodesApiArg>({
        query: () => ({ url: `/nodes` }),
        providesTags: ['nodes'],
      }),
      listDepartures: build.query<ListDeparturesApiResponse, ListDeparturesApiArg>({
        query: queryArg => ({ url: `/stops/${encodeURIComponent(String(queryArg))}/departures` }),
        providesTags: ['transit'],
      }),
      listReachableStations: build.query<
        ListReachableStationsApiResponse,
        ListReachableStationsApiArg
      >({
        query: queryArg => ({
          url: `/stations/reachable`,
          params: {
            lat: queryArg.lat,
            lon: queryArg.lon,
          },
        }),
        providesTags: ['transit'],
      }),
      register: build.mutation<RegisterApiResponse, RegisterApiArg>({
        query: queryArg => ({ url: `/auth/register`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: queryArg => ({ url: `/auth/login`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      logInWithProvider: build.mutation<LogInWithProviderApiResponse, LogInWithProviderApiArg>({
        query: queryArg => ({ url: `/auth/social`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: queryArg => ({ url: `/auth/refresh`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: queryArg => ({ url: `/auth/logout`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: queryArg => ({ url: `/auth/password-reset`, method: 'POST', body: queryArg }),
        invalidatesTags: ['auth'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: queryArg => ({
          url: `/auth/password-reset/confirm`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['account'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg }),
        invalidatesTags: ['account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      acceptTerms: build.mutation<AcceptTermsApiResponse, AcceptTermsApiArg>({
        query: () => ({ url: `/me/terms`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      getClientConfig: build.query<GetClientConfigApiResponse, GetClientConfigApiArg>({
        query: () => ({ url: `/config` }),
        providesTags: ['config'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetRegionApiResponse = /** status 200 OK */ Region;
export type GetRegionApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type ListPlacesApiResponse = /** status 200 OK */ PlacePage;
export type ListPlacesApiArg = {
  cursor?: string | null;
  limit?: number;
  lat?: number;
  lon?: number;
  category?: 'sight' | 'transitStop' | 'other';
  subcategory?:
    | 'attraction'
    | 'museum'
    | 'castle'
    | 'industrialHeritage'
    | 'viewpoint'
    | 'church'
    | 'mill'
    | 'monument'
    | 'historicSite'
    | 'park'
    | 'nature'
    | 'zoo'
    | 'artwork'
    | 'trainStation'
    | 'tramStop'
    | 'busStop'
    | 'ferryTerminal'
    | 'drinkingWater'
    | 'toilets'
    | 'bikeRepair'
    | 'cafe'
    | 'shelter';
  q?: string;
};
export type ListPlaceMarkersApiResponse = /** status 200 OK */ PlaceMarkerList;
export type ListPlaceMarkersApiArg = ('sight' | 'transitStop' | 'other') | undefined;
export type GetPlaceApiResponse = /** status 200 OK */ PlaceDetail;
export type GetPlaceApiArg = string;
export type GeocodeApiResponse = /** status 200 OK */ GeocodeResultList;
export type GeocodeApiArg = {
  lat?: number;
  lon?: number;
  q: string;
};
export type ReverseGeocodeApiResponse = /** status 200 OK */ PositionLabel;
export type ReverseGeocodeApiArg = {
  lat: number;
  lon: number;
};
export type ComputeRouteApiResponse = /** status 200 OK */ Route;
export type ComputeRouteApiArg = RouteRequest;
export type ListNodesApiResponse = /** status 200 OK */ NetworkNodePage;
export type ListNodesApiArg = void;
export type ListDeparturesApiResponse = /** status 200 OK */ DepartureBoard;
export type ListDeparturesApiArg = string;
export type ListReachableStationsApiResponse = /** status 200 OK */ ReachableStationList;
export type ListReachableStationsApiArg = {
  lat: number;
  lon: number;
};
export type RegisterApiResponse = /** status 201 Created */ Session;
export type RegisterApiArg = RegisterRequest;
export type LogInApiResponse = /** status 200 OK */ Session;
export type LogInApiArg = LoginRequest;
export type LogInWithProviderApiResponse = /** status 200 OK */ Session;
export type LogInWithProviderApiArg = SocialLoginRequest;
export type RefreshSessionApiResponse = /** status 200 OK */ Session;
export type RefreshSessionApiArg = RefreshCredential;
export type LogOutApiResponse = unknown;
export type LogOutApiArg = RefreshCredential;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = EmailRequest;
export type ResetPasswordApiResponse = /** status 200 OK */ Session;
export type ResetPasswordApiArg = ResetPasswordRequest;
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = ProfileUpdate;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type AcceptTermsApiResponse = /** status 200 OK */ User;
export type AcceptTermsApiArg = void;
export type GetClientConfigApiResponse = /** status 200 OK */ ClientConfig;
export type GetClientConfigApiArg = void;
export type BoundingBox = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type CityMap = {
  tileUrl: string;
  attribution: string;
  tileSize: number;
  minZoom: number;
  maxZoom: number;
};
export type Region = {
  importId: string;
  name: string;
  timezone: string;
  boundingBox: BoundingBox;
  elevationAttribution: string | null;
  cityMap: CityMap | null;
};
export type Error = {
  code: string;
  message: string;
  waypointIndex?: number;
  retryAfterS?: number;
  fieldErrors?: {
    [key: string]: unknown;
  };
};
export type Health = {
  importId: string;
};
export type PlaceListItem = {
  id: string;
  /** Empty for an unnamed amenity. */
  name: string;
  category: 'sight' | 'transitStop' | 'other';
  subcategory:
    | 'attraction'
    | 'museum'
    | 'castle'
    | 'industrialHeritage'
    | 'viewpoint'
    | 'church'
    | 'mill'
    | 'monument'
    | 'historicSite'
    | 'park'
    | 'nature'
    | 'zoo'
    | 'artwork'
    | 'trainStation'
    | 'tramStop'
    | 'busStop'
    | 'ferryTerminal'
    | 'drinkingWater'
    | 'toilets'
    | 'bikeRepair'
    | 'cafe'
    | 'shelter';
  /** From 0 to 100; higher is more important. */
  rank: number;
  lat: number;
  lon: number;
  city: string;
  description: string;
  openingNotes: string | null;
  imageUrl: string | null;
  imageCredit: string | null;
  isFeatured: boolean;
  stopId: string | null;
  vehicleTypes: ('train' | 'suburbanTrain' | 'metro' | 'tram' | 'bus' | 'ferry' | 'other')[];
  /** Straight line from the query's position. */
  distanceM: number | null;
};
export type PlacePage = {
  nextCursor: string | null;
  items: PlaceListItem[];
};
export type PlaceMarker = {
  id: string;
  /** Empty for an unnamed amenity. */
  name: string;
  category: 'sight' | 'transitStop' | 'other';
  subcategory:
    | 'attraction'
    | 'museum'
    | 'castle'
    | 'industrialHeritage'
    | 'viewpoint'
    | 'church'
    | 'mill'
    | 'monument'
    | 'historicSite'
    | 'park'
    | 'nature'
    | 'zoo'
    | 'artwork'
    | 'trainStation'
    | 'tramStop'
    | 'busStop'
    | 'ferryTerminal'
    | 'drinkingWater'
    | 'toilets'
    | 'bikeRepair'
    | 'cafe'
    | 'shelter';
  /** From 0 to 100; higher is more important. */
  rank: number;
  lat: number;
  lon: number;
};
export type PlaceMarkerList = {
  nextCursor: string | null;
  items: PlaceMarker[];
};
export type NearestNode = {
  id: string;
  number: number;
  lat: number;
  lon: number;
  /** Straight line from the place. */
  distanceM: number;
};
export type PlaceDetail = {
  id: string;
  /** Empty for an unnamed amenity. */
  name: string;
  category: 'sight' | 'transitStop' | 'other';
  subcategory:
    | 'attraction'
    | 'museum'
    | 'castle'
    | 'industrialHeritage'
    | 'viewpoint'
    | 'church'
    | 'mill'
    | 'monument'
    | 'historicSite'
    | 'park'
    | 'nature'
    | 'zoo'
    | 'artwork'
    | 'trainStation'
    | 'tramStop'
    | 'busStop'
    | 'ferryTerminal'
    | 'drinkingWater'
    | 'toilets'
    | 'bikeRepair'
    | 'cafe'
    | 'shelter';
  /** From 0 to 100; higher is more important. */
  rank: number;
  lat: number;
  lon: number;
  city: string;
  description: string;
  openingNotes: string | null;
  imageUrl: string | null;
  imageCredit: string | null;
  isFeatured: boolean;
  stopId: string | null;
  vehicleTypes: ('train' | 'suburbanTrain' | 'metro' | 'tram' | 'bus' | 'ferry' | 'other')[];
  nearestNode: NearestNode | null;
};
export type GeocodeResult = {
  kind: 'address' | 'street' | 'sight' | 'stop' | 'amenity' | 'city' | 'node';
  /** Language-neutral; a node's is its number. */
  label: string;
  /** Postcode and city, as far as known. */
  detail: string;
  lat: number;
  lon: number;
  placeId: string | null;
  subcategory:
    | (
        | 'attraction'
        | 'museum'
        | 'castle'
        | 'industrialHeritage'
        | 'viewpoint'
        | 'church'
        | 'mill'
        | 'monument'
        | 'historicSite'
        | 'park'
        | 'nature'
        | 'zoo'
        | 'artwork'
        | 'trainStation'
        | 'tramStop'
        | 'busStop'
        | 'ferryTerminal'
        | 'drinkingWater'
        | 'toilets'
        | 'bikeRepair'
        | 'cafe'
        | 'shelter'
        | null
      )
    | (
        | 'attraction'
        | 'museum'
        | 'castle'
        | 'industrialHeritage'
        | 'viewpoint'
        | 'church'
        | 'mill'
        | 'monument'
        | 'historicSite'
        | 'park'
        | 'nature'
        | 'zoo'
        | 'artwork'
        | 'trainStation'
        | 'tramStop'
        | 'busStop'
        | 'ferryTerminal'
        | 'drinkingWater'
        | 'toilets'
        | 'bikeRepair'
        | 'cafe'
        | 'shelter'
        | null
      );
  nodeId: string | null;
  nodeNumber: number | null;
};
export type GeocodeResultList = {
  nextCursor: string | null;
  items: GeocodeResult[];
};
export type PositionLabel = {
  /** An address or a street; empty if none is near. */
  label: string;
  city: string;
};
export type LineString = {
  type: 'LineString';
  /** [lon, lat] */
  coordinates: number[][];
};
export type ElevationSample = {
  distM: number;
  eleM: number;
};
export type RouteWaypoint = {
  role: 'start' | 'stop' | 'destination';
  lat: number;
  lon: number;
  /** A street or place name, or empty. */
  label: string;
  distM: number;
  nodeId: string | null;
  nodeNumber: number | null;
  placeId: string | null;
};
export type RouteNode = {
  id: string;
  number: number;
  distM: number;
  lat: number;
  lon: number;
};
export type Maneuver = {
  type:
    | 'depart'
    | 'straight'
    | 'slightLeft'
    | 'left'
    | 'sharpLeft'
    | 'slightRight'
    | 'right'
    | 'sharpRight'
    | 'keepLeft'
    | 'keepRight'
    | 'uTurn'
    | 'roundabout'
    | 'ferry'
    | 'steps'
    | 'push'
    | 'stopover'
    | 'arrive';
  distM: number;
  streetName: string | null;
  exitNumber: number | null;
  nodeNumber: number | null;
  waypointIndex: number | null;
  thenType:
    | (
        | 'depart'
        | 'straight'
        | 'slightLeft'
        | 'left'
        | 'sharpLeft'
        | 'slightRight'
        | 'right'
        | 'sharpRight'
        | 'keepLeft'
        | 'keepRight'
        | 'uTurn'
        | 'roundabout'
        | 'ferry'
        | 'steps'
        | 'push'
        | 'stopover'
        | 'arrive'
        | null
      )
    | (
        | 'depart'
        | 'straight'
        | 'slightLeft'
        | 'left'
        | 'sharpLeft'
        | 'slightRight'
        | 'right'
        | 'sharpRight'
        | 'keepLeft'
        | 'keepRight'
        | 'uTurn'
        | 'roundabout'
        | 'ferry'
        | 'steps'
        | 'push'
        | 'stopover'
        | 'arrive'
        | null
      );
};
export type RouteSection = {
  startM: number;
  endM: number;
  wayType: 'bikePath' | 'quietRoad' | 'busyRoad' | 'pushing' | 'steps' | 'ferry';
  surface: 'paved' | 'cobbles' | 'unpaved' | 'unknown';
  network: 'none' | 'signposted' | 'tourist';
};
export type RouteSight = {
  id: string;
  name: string;
  subcategory: string;
  lat: number;
  lon: number;
  distM: number;
};
export type Route = {
  geometry: LineString;
  distanceM: number;
  durationS: number;
  ascentM: number | null;
  descentM: number | null;
  elevation: ElevationSample[];
  waypoints: RouteWaypoint[];
  nodes: RouteNode[];
  maneuvers: Maneuver[];
  sections: RouteSection[];
  sights: RouteSight[];
};
export type RequestedWaypoint = {
  lat: number;
  lon: number;
  nodeId?: string | null;
  placeId?: string | null;
};
export type RouteRequest = {
  waypoints: RequestedWaypoint[];
  planMode: 'sight' | 'door' | 'node';
  routingMode: 'beautiful' | 'convenient' | 'shortest';
  roundTrip?: boolean;
};
export type NetworkNode = {
  id: string;
  number: number;
  network: 'tourist' | 'signposted';
  lat: number;
  lon: number;
  city: string | null;
};
export type NetworkNodePage = {
  nextCursor: string | null;
  items: NetworkNode[];
};
export type Departure = {
  stopId: string;
  line: string;
  direction: string;
  plannedAt: string;
  /** Null: no live data. */
  delayMin: number | null;
  platform: string | null;
  cancelled: boolean;
  vehicleType: 'train' | 'suburbanTrain' | 'metro' | 'tram' | 'bus' | 'ferry' | 'other';
};
export type Place = {
  id: string;
  /** Empty for an unnamed amenity. */
  name: string;
  category: 'sight' | 'transitStop' | 'other';
  subcategory:
    | 'attraction'
    | 'museum'
    | 'castle'
    | 'industrialHeritage'
    | 'viewpoint'
    | 'church'
    | 'mill'
    | 'monument'
    | 'historicSite'
    | 'park'
    | 'nature'
    | 'zoo'
    | 'artwork'
    | 'trainStation'
    | 'tramStop'
    | 'busStop'
    | 'ferryTerminal'
    | 'drinkingWater'
    | 'toilets'
    | 'bikeRepair'
    | 'cafe'
    | 'shelter';
  /** From 0 to 100; higher is more important. */
  rank: number;
  lat: number;
  lon: number;
  city: string;
  description: string;
  openingNotes: string | null;
  imageUrl: string | null;
  imageCredit: string | null;
  isFeatured: boolean;
  stopId: string | null;
  vehicleTypes: ('train' | 'suburbanTrain' | 'metro' | 'tram' | 'bus' | 'ferry' | 'other')[];
};
export type DepartureBoard = {
  nextCursor: string | null;
  items: Departure[];
  stop: Place;
  /** The IANA zone in which to show times. */
  timezone: string;
  updatedAt: string;
};
export type ReachableStation = {
  stop: Place;
  /** By bike. */
  distanceM: number;
  durationS: number;
  /** The first trains after arrival. Null: live data unavailable. */
  departures: Departure[] | null;
};
export type ReachableStationList = {
  nextCursor: string | null;
  items: ReachableStation[];
  timezone: string;
  updatedAt: string;
};
export type User = {
  id: string;
  displayName: string;
  email: string | null;
  socialProvider: 'google' | 'apple' | null;
  role: 'rider' | 'editor';
  defaultMapStyle: 'street' | 'aerial' | 'city';
  createdAt: string;
  termsAcceptedAt: string | null;
  deletionRequestedAt: string | null;
};
export type Session = {
  accessToken: string;
  refreshToken: string | null;
  csrfToken: string | null;
  user: User;
};
export type RegisterRequest = {
  /** Send the refresh token as an HttpOnly cookie, for browsers. */
  useCookie?: boolean;
  email: string;
  password: string;
  displayName: string;
  defaultMapStyle?: 'street' | 'aerial' | 'city';
};
export type LoginRequest = {
  /** Send the refresh token as an HttpOnly cookie, for browsers. */
  useCookie?: boolean;
  email: string;
  password: string;
};
export type SocialLoginRequest = {
  /** Send the refresh token as an HttpOnly cookie, for browsers. */
  useCookie?: boolean;
  provider: 'google' | 'apple';
  idToken: string;
  /** Apple only: the nonce before hashing. */
  nonce?: string;
  /** Apple only. */
  authorizationCode?: string;
  /** Apple only: the name that Apple sends on the first sign-in. */
  displayName?: string;
  defaultMapStyle?: 'street' | 'aerial' | 'city';
};
export type RefreshCredential = {
  refreshToken?: string;
  csrfToken?: string;
};
export type EmailRequest = {
  email: string;
};
export type ResetPasswordRequest = {
  /** Send the refresh token as an HttpOnly cookie, for browsers. */
  useCookie?: boolean;
  email: string;
  code: string;
  password: string;
};
export type ProfileUpdate = {
  displayName?: string;
  defaultMapStyle?: 'street' | 'aerial' | 'city';
};
export type GoogleConfig = {
  webClientId: string;
  iosClientId: string | null;
};
export type AppleConfig = {
  servicesId: string | null;
};
export type ClientConfig = {
  google: GoogleConfig | null;
  apple: AppleConfig | null;
  contactEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
};
export const {
  useGetRegionQuery,
  useLazyGetRegionQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListPlacesQuery,
  useLazyListPlacesQuery,
  useListPlaceMarkersQuery,
  useLazyListPlaceMarkersQuery,
  useGetPlaceQuery,
  useLazyGetPlaceQuery,
  useGeocodeQuery,
  useLazyGeocodeQuery,
  useReverseGeocodeQuery,
  useLazyReverseGeocodeQuery,
  useComputeRouteQuery,
  useLazyComputeRouteQuery,
  useListNodesQuery,
  useLazyListNodesQuery,
  useListDeparturesQuery,
  useLazyListDeparturesQuery,
  useListReachableStationsQuery,
  useLazyListReachableStationsQuery,
  useRegisterMutation,
  useLogInMutation,
  useLogInWithProviderMutation,
  useRefreshSessionMutation,
  useLogOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
  useAcceptTermsMutation,
  useGetClientConfigQuery,
  useLazyGetClientConfigQuery,
} = injectedRtkApi;

import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'region',
  'places',
  'geocoding',
  'routing',
  'nodes',
  'loops',
  'matching',
  'transit',
  'auth',
  'account',
  'config',
  'tours',
  'closures',
  'photos',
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
      suggestLoops: build.query<SuggestLoopsApiResponse, SuggestLoopsApiArg>({
        query: queryArg => ({ url: `/route/loops`, method: 'POST', body: queryArg }),
        providesTags: ['loops'],
      }),
      matchLine: build.mutation<MatchLineApiResponse, MatchLineApiArg>({
        query: queryArg => ({ url: `/route/match`, method: 'POST', body: queryArg }),
        invalidatesTags: ['matching'],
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
      listExperiences: build.query<ListExperiencesApiResponse, ListExperiencesApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/experiences`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['tours'],
      }),
      createExperience: build.mutation<CreateExperienceApiResponse, CreateExperienceApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/experience`,
          method: 'POST',
          body: queryArg.experienceContent,
        }),
        invalidatesTags: ['tours'],
      }),
      updateExperience: build.mutation<UpdateExperienceApiResponse, UpdateExperienceApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/experience`,
          method: 'PUT',
          body: queryArg.experienceContent,
        }),
        invalidatesTags: ['tours'],
      }),
      deleteExperience: build.mutation<DeleteExperienceApiResponse, DeleteExperienceApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/experience`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: queryArg => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
          },
        }),
        providesTags: ['tours'],
      }),
      reportTour: build.mutation<ReportTourApiResponse, ReportTourApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg.tourId))}/report`,
          method: 'POST',
          body: queryArg.newReport,
        }),
        invalidatesTags: ['tours'],
      }),
      reportExperience: build.mutation<ReportExperienceApiResponse, ReportExperienceApiArg>({
        query: queryArg => ({
          url: `/experiences/${encodeURIComponent(String(queryArg.experienceId))}/report`,
          method: 'POST',
          body: queryArg.newReport,
        }),
        invalidatesTags: ['tours'],
      }),
      listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
        query: queryArg => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['tours'],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: queryArg => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['tours'],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: queryArg => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      listTours: build.query<ListToursApiResponse, ListToursApiArg>({
        query: queryArg => ({
          url: `/tours`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            kind: queryArg.kind,
            q: queryArg.q,
            length: queryArg.length,
            city: queryArg.city,
            placeId: queryArg.placeId,
          },
        }),
        providesTags: ['tours'],
      }),
      createTour: build.mutation<CreateTourApiResponse, CreateTourApiArg>({
        query: queryArg => ({ url: `/tours`, method: 'POST', body: queryArg }),
        invalidatesTags: ['tours'],
      }),
      listTourCities: build.query<ListTourCitiesApiResponse, ListTourCitiesApiArg>({
        query: queryArg => ({
          url: `/tours/cities`,
          params: {
            kind: queryArg,
          },
        }),
        providesTags: ['tours'],
      }),
      getTour: build.query<GetTourApiResponse, GetTourApiArg>({
        query: queryArg => ({ url: `/tours/${encodeURIComponent(String(queryArg))}` }),
        providesTags: ['tours'],
      }),
      updateTour: build.mutation<UpdateTourApiResponse, UpdateTourApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg.tourId))}`,
          method: 'PUT',
          body: queryArg.tourEdit,
        }),
        invalidatesTags: ['tours'],
      }),
      deleteTour: build.mutation<DeleteTourApiResponse, DeleteTourApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      previewPublication: build.query<PreviewPublicationApiResponse, PreviewPublicationApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/publication/preview`,
        }),
        providesTags: ['tours'],
      }),
      publishTour: build.mutation<PublishTourApiResponse, PublishTourApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/publication`,
          method: 'PUT',
        }),
        invalidatesTags: ['tours'],
      }),
      unpublishTour: build.mutation<UnpublishTourApiResponse, UnpublishTourApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/publication`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/favorite`,
          method: 'PUT',
        }),
        invalidatesTags: ['tours'],
      }),
      removeFavorite: build.mutation<RemoveFavoriteApiResponse, RemoveFavoriteApiArg>({
        query: queryArg => ({
          url: `/tours/${encodeURIComponent(String(queryArg))}/favorite`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      listMyTours: build.query<ListMyToursApiResponse, ListMyToursApiArg>({
        query: queryArg => ({
          url: `/me/tours`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            collection: queryArg.collection,
          },
        }),
        providesTags: ['tours'],
      }),
      listSavedTourVersions: build.query<
        ListSavedTourVersionsApiResponse,
        ListSavedTourVersionsApiArg
      >({
        query: () => ({ url: `/me/tours/versions` }),
        providesTags: ['tours'],
      }),
      listClosures: build.query<ListClosuresApiResponse, ListClosuresApiArg>({
        query: () => ({ url: `/closures` }),
        providesTags: ['closures'],
      }),
      listEditorClosures: build.query<ListEditorClosuresApiResponse, ListEditorClosuresApiArg>({
        query: queryArg => ({
          url: `/back-office/closures`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['closures', 'routing'],
      }),
      createClosure: build.mutation<CreateClosureApiResponse, CreateClosureApiArg>({
        query: queryArg => ({ url: `/back-office/closures`, method: 'POST', body: queryArg }),
        invalidatesTags: ['closures', 'routing'],
      }),
      traceClosure: build.query<TraceClosureApiResponse, TraceClosureApiArg>({
        query: queryArg => ({ url: `/back-office/closures/trace`, method: 'POST', body: queryArg }),
        providesTags: ['closures', 'routing'],
      }),
      getEditorClosure: build.query<GetEditorClosureApiResponse, GetEditorClosureApiArg>({
        query: queryArg => ({
          url: `/back-office/closures/${encodeURIComponent(String(queryArg))}`,
        }),
        providesTags: ['closures', 'routing'],
      }),
      updateClosure: build.mutation<UpdateClosureApiResponse, UpdateClosureApiArg>({
        query: queryArg => ({
          url: `/back-office/closures/${encodeURIComponent(String(queryArg.closureId))}`,
          method: 'PUT',
          body: queryArg.closureContent,
        }),
        invalidatesTags: ['closures', 'routing'],
      }),
      deleteClosure: build.mutation<DeleteClosureApiResponse, DeleteClosureApiArg>({
        query: queryArg => ({
          url: `/back-office/closures/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['closures', 'routing'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: queryArg => ({ url: `/back-office/photos`, method: 'POST', body: queryArg }),
        invalidatesTags: ['photos'],
      }),
      listEditorTours: build.query<ListEditorToursApiResponse, ListEditorToursApiArg>({
        query: queryArg => ({
          url: `/back-office/tours`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            kind: queryArg.kind,
            q: queryArg.q,
          },
        }),
        providesTags: ['tours'],
      }),
      createOperatorTour: build.mutation<CreateOperatorTourApiResponse, CreateOperatorTourApiArg>({
        query: queryArg => ({ url: `/back-office/tours`, method: 'POST', body: queryArg }),
        invalidatesTags: ['tours'],
      }),
      getOperatorTour: build.query<GetOperatorTourApiResponse, GetOperatorTourApiArg>({
        query: queryArg => ({ url: `/back-office/tours/${encodeURIComponent(String(queryArg))}` }),
        providesTags: ['tours'],
      }),
      updateOperatorTour: build.mutation<UpdateOperatorTourApiResponse, UpdateOperatorTourApiArg>({
        query: queryArg => ({
          url: `/back-office/tours/${encodeURIComponent(String(queryArg.tourId))}`,
          method: 'PATCH',
          body: queryArg.operatorTourEdit,
        }),
        invalidatesTags: ['tours'],
      }),
      deleteOperatorTour: build.mutation<DeleteOperatorTourApiResponse, DeleteOperatorTourApiArg>({
        query: queryArg => ({
          url: `/back-office/tours/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
      }),
      refreshOperatorTour: build.mutation<
        RefreshOperatorTourApiResponse,
        RefreshOperatorTourApiArg
      >({
        query: queryArg => ({
          url: `/back-office/tours/${encodeURIComponent(String(queryArg))}/refresh`,
          method: 'POST',
        }),
        invalidatesTags: ['tours'],
      }),
      featureCommunityTour: build.mutation<
        FeatureCommunityTourApiResponse,
        FeatureCommunityTourApiArg
      >({
        query: queryArg => ({
          url: `/back-office/community-tours/${encodeURIComponent(String(queryArg.tourId))}/featured`,
          method: 'PUT',
          body: queryArg.featuredChoice,
        }),
        invalidatesTags: ['tours'],
      }),
      listEditorSights: build.query<ListEditorSightsApiResponse, ListEditorSightsApiArg>({
        query: queryArg => ({
          url: `/back-office/sights`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            q: queryArg.q,
            selection: queryArg.selection,
          },
        }),
        providesTags: ['places', 'geocoding', 'routing', 'tours'],
      }),
      createSight: build.mutation<CreateSightApiResponse, CreateSightApiArg>({
        query: queryArg => ({ url: `/back-office/sights`, method: 'POST', body: queryArg }),
        invalidatesTags: ['places', 'geocoding', 'routing', 'tours'],
      }),
      getEditorSight: build.query<GetEditorSightApiResponse, GetEditorSightApiArg>({
        query: queryArg => ({ url: `/back-office/sights/${encodeURIComponent(String(queryArg))}` }),
        providesTags: ['places', 'geocoding', 'routing', 'tours'],
      }),
      updateSight: build.mutation<UpdateSightApiResponse, UpdateSightApiArg>({
        query: queryArg => ({
          url: `/back-office/sights/${encodeURIComponent(String(queryArg.placeId))}`,
          method: 'PATCH',
          body: queryArg.sightEdit,
        }),
        invalidatesTags: ['places', 'geocoding', 'routing', 'tours'],
      }),
      listEditorNodes: build.query<ListEditorNodesApiResponse, ListEditorNodesApiArg>({
        query: () => ({ url: `/back-office/nodes` }),
        providesTags: ['nodes', 'geocoding', 'places', 'routing'],
      }),
      createNode: build.mutation<CreateNodeApiResponse, CreateNodeApiArg>({
        query: queryArg => ({ url: `/back-office/nodes`, method: 'POST', body: queryArg }),
        invalidatesTags: ['nodes', 'geocoding', 'places', 'routing'],
      }),
      updateNode: build.mutation<UpdateNodeApiResponse, UpdateNodeApiArg>({
        query: queryArg => ({
          url: `/back-office/nodes/${encodeURIComponent(String(queryArg.nodeId))}`,
          method: 'PATCH',
          body: queryArg.nodeEdit,
        }),
        invalidatesTags: ['nodes', 'geocoding', 'places', 'routing'],
      }),
      listReportCases: build.query<ListReportCasesApiResponse, ListReportCasesApiArg>({
        query: queryArg => ({
          url: `/back-office/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['tours'],
      }),
      resolveReportCase: build.mutation<ResolveReportCaseApiResponse, ResolveReportCaseApiArg>({
        query: queryArg => ({
          url: `/back-office/reports/${encodeURIComponent(String(queryArg.targetId))}/resolution`,
          method: 'POST',
          body: queryArg.reportResolution,
        }),
        invalidatesTags: ['tours'],
      }),
      listSuspendedUsers: build.query<ListSuspendedUsersApiResponse, ListSuspendedUsersApiArg>({
        query: queryArg => ({
          url: `/back-office/suspensions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['tours'],
      }),
      liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
        query: queryArg => ({
          url: `/back-office/suspensions/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['tours'],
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
export type SuggestLoopsApiResponse = /** status 200 OK */ LoopSuggestions;
export type SuggestLoopsApiArg = LoopRequest;
export type MatchLineApiResponse = /** status 200 OK */ LineMatch;
export type MatchLineApiArg = LineMatchRequest;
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
export type ListExperiencesApiResponse = /** status 200 OK */ ExperiencePage;
export type ListExperiencesApiArg = {
  tourId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateExperienceApiResponse = /** status 201 Created */ Experience;
export type CreateExperienceApiArg = {
  tourId: string;
  experienceContent: ExperienceContent;
};
export type UpdateExperienceApiResponse = /** status 200 OK */ Experience;
export type UpdateExperienceApiArg = {
  tourId: string;
  experienceContent: ExperienceContent;
};
export type DeleteExperienceApiResponse = unknown;
export type DeleteExperienceApiArg = string;
export type ListFeedApiResponse = /** status 200 OK */ FeedPage;
export type ListFeedApiArg = {
  cursor?: string | null;
  limit?: number;
  category?: 'officialRoute' | 'sight' | 'communityTip';
};
export type ReportTourApiResponse = unknown;
export type ReportTourApiArg = {
  tourId: string;
  newReport: NewReport;
};
export type ReportExperienceApiResponse = unknown;
export type ReportExperienceApiArg = {
  experienceId: string;
  newReport: NewReport;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = string;
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = string;
export type ListToursApiResponse = /** status 200 OK */ TourPage;
export type ListToursApiArg = {
  cursor?: string | null;
  limit?: number;
  kind?: 'official' | 'tip' | 'community';
  q?: string;
  /** medium is 25 to 50 km, inclusive. */
  length?: 'short' | 'medium' | 'long';
  city?: string;
  placeId?: string;
};
export type CreateTourApiResponse = /** status 201 Created */ Tour;
export type CreateTourApiArg = NewTour;
export type ListTourCitiesApiResponse = /** status 200 OK */ TourCityList;
export type ListTourCitiesApiArg = ('official' | 'tip' | 'community') | undefined;
export type GetTourApiResponse = /** status 200 OK */ Tour;
export type GetTourApiArg = string;
export type UpdateTourApiResponse = /** status 200 OK */ Tour;
export type UpdateTourApiArg = {
  tourId: string;
  tourEdit: TourEdit;
};
export type DeleteTourApiResponse = unknown;
export type DeleteTourApiArg = string;
export type PreviewPublicationApiResponse = /** status 200 OK */ Tour;
export type PreviewPublicationApiArg = string;
export type PublishTourApiResponse = /** status 200 OK */ Tour;
export type PublishTourApiArg = string;
export type UnpublishTourApiResponse = /** status 200 OK */ Tour;
export type UnpublishTourApiArg = string;
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = string;
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = string;
export type ListMyToursApiResponse = /** status 200 OK */ TourPage;
export type ListMyToursApiArg = {
  cursor?: string | null;
  limit?: number;
  collection?: 'own' | 'favorites';
};
export type ListSavedTourVersionsApiResponse = /** status 200 OK */ SavedTourVersionList;
export type ListSavedTourVersionsApiArg = void;
export type ListClosuresApiResponse = /** status 200 OK */ ClosureList;
export type ListClosuresApiArg = void;
export type ListEditorClosuresApiResponse = /** status 200 OK */ EditorClosurePage;
export type ListEditorClosuresApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateClosureApiResponse = /** status 201 Created */ EditorClosure;
export type CreateClosureApiArg = ClosureContent;
export type TraceClosureApiResponse = /** status 200 OK */ ClosureLine;
export type TraceClosureApiArg = ClosurePoints;
export type GetEditorClosureApiResponse = /** status 200 OK */ EditorClosure;
export type GetEditorClosureApiArg = string;
export type UpdateClosureApiResponse = /** status 200 OK */ EditorClosure;
export type UpdateClosureApiArg = {
  closureId: string;
  closureContent: ClosureContent;
};
export type DeleteClosureApiResponse = unknown;
export type DeleteClosureApiArg = string;
export type UploadPhotoApiResponse = /** status 201 Created */ Photo;
export type UploadPhotoApiArg = PhotoUpload;
export type ListEditorToursApiResponse = /** status 200 OK */ TourPage;
export type ListEditorToursApiArg = {
  cursor?: string | null;
  limit?: number;
  kind: 'official' | 'tip' | 'community';
  q?: string;
};
export type CreateOperatorTourApiResponse = /** status 201 Created */ OperatorTour;
export type CreateOperatorTourApiArg = NewOperatorTour;
export type GetOperatorTourApiResponse = /** status 200 OK */ OperatorTour;
export type GetOperatorTourApiArg = string;
export type UpdateOperatorTourApiResponse = /** status 200 OK */ OperatorTour;
export type UpdateOperatorTourApiArg = {
  tourId: string;
  operatorTourEdit: OperatorTourEdit;
};
export type DeleteOperatorTourApiResponse = unknown;
export type DeleteOperatorTourApiArg = string;
export type RefreshOperatorTourApiResponse = /** status 200 OK */ OperatorTour;
export type RefreshOperatorTourApiArg = string;
export type FeatureCommunityTourApiResponse = unknown;
export type FeatureCommunityTourApiArg = {
  tourId: string;
  featuredChoice: FeaturedChoice;
};
export type ListEditorSightsApiResponse = /** status 200 OK */ EditorSightPage;
export type ListEditorSightsApiArg = {
  cursor?: string | null;
  limit?: number;
  q?: string;
  selection?: 'all' | 'featured' | 'hidden';
};
export type CreateSightApiResponse = /** status 201 Created */ EditorSight;
export type CreateSightApiArg = NewSight;
export type GetEditorSightApiResponse = /** status 200 OK */ EditorSight;
export type GetEditorSightApiArg = string;
export type UpdateSightApiResponse = /** status 200 OK */ EditorSight;
export type UpdateSightApiArg = {
  placeId: string;
  sightEdit: SightEdit;
};
export type ListEditorNodesApiResponse = /** status 200 OK */ EditorNodeList;
export type ListEditorNodesApiArg = void;
export type CreateNodeApiResponse = /** status 201 Created */ EditorNode;
export type CreateNodeApiArg = NewNode;
export type UpdateNodeApiResponse = /** status 200 OK */ EditorNode;
export type UpdateNodeApiArg = {
  nodeId: string;
  nodeEdit: NodeEdit;
};
export type ListReportCasesApiResponse = /** status 200 OK */ ReportCasePage;
export type ListReportCasesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ResolveReportCaseApiResponse = unknown;
export type ResolveReportCaseApiArg = {
  targetId: string;
  reportResolution: ReportResolution;
};
export type ListSuspendedUsersApiResponse = /** status 200 OK */ SuspendedUserPage;
export type ListSuspendedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = string;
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
export type LoopSuggestions = {
  items: Route[];
  planMode: 'sight' | 'door' | 'node';
  routingMode: 'beautiful' | 'convenient' | 'shortest';
};
export type LoopRequest = {
  start: RequestedWaypoint;
  distanceM: number;
};
export type LineStretch = {
  startM: number;
  endM: number;
};
export type LineMatch = {
  route: Route;
  unmatchedStretches: LineStretch[];
  routingMode: 'beautiful' | 'convenient' | 'shortest';
  roundTrip: boolean;
};
export type LineMatchRequest = {
  /** [lon, lat] */
  coordinates: number[][];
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
  /** Apple on the web only. */
  redirectUri?: string;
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
export type Experience = {
  id: string;
  tourId: string;
  authorId: string;
  authorName: string;
  isOwn: boolean;
  rating: number;
  text: string;
  createdAt: string;
};
export type ExperiencePage = {
  nextCursor: string | null;
  items: Experience[];
  /** The user's experience, whichever page lists it. */
  ownExperience: Experience | null;
};
export type ExperienceContent = {
  rating: number;
  text?: string;
};
export type TourCard = {
  id: string;
  version: number;
  kind: 'official' | 'tip' | 'community' | 'private';
  status: 'draft' | 'saved' | 'published';
  title: string;
  ownerId: string | null;
  ownerName: string | null;
  isOwn: boolean;
  isFavorite: boolean;
  isFeatured: boolean;
  isRoundTrip: boolean;
  coverImageUrl: string | null;
  coverImageCredit: string | null;
  updatedAt: string;
  rating: number | null;
  ratingCount: number;
  city: string | null;
  distanceM: number;
  durationS: number;
  ascentM: number | null;
  descentM: number | null;
  nodeCount: number;
  firstNodeNumbers: number[];
  shape: LineString;
};
export type FeedSight = {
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
  nearestNodeNumber: number | null;
};
export type FeedItem = {
  id: string;
  category: 'officialRoute' | 'sight' | 'communityTip';
  tour: TourCard | null;
  sight: FeedSight | null;
};
export type FeedPage = {
  nextCursor: string | null;
  items: FeedItem[];
};
export type NewReport = {
  reason: 'spam' | 'offensive' | 'dangerous' | 'privacy' | 'other';
  comment?: string;
};
export type BlockedUser = {
  id: string;
  displayName: string;
};
export type BlockedUserPage = {
  nextCursor: string | null;
  items: BlockedUser[];
};
export type TourPage = {
  nextCursor: string | null;
  items: TourCard[];
};
export type Tour = {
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
  id: string;
  version: number;
  kind: 'official' | 'tip' | 'community' | 'private';
  status: 'draft' | 'saved' | 'published';
  title: string;
  ownerId: string | null;
  ownerName: string | null;
  isOwn: boolean;
  isFavorite: boolean;
  isFeatured: boolean;
  isRoundTrip: boolean;
  coverImageUrl: string | null;
  coverImageCredit: string | null;
  updatedAt: string;
  rating: number | null;
  ratingCount: number;
  city: string | null;
  nodeCount: number;
  firstNodeNumbers: number[];
  shape: LineString;
  description: string;
  planMode: 'sight' | 'door' | 'node';
  routingMode: 'beautiful' | 'convenient' | 'shortest';
  createdAt: string;
  /** Whether this route omits a private start or destination. */
  isTrimmed: boolean;
};
export type NewTour = {
  waypoints: RequestedWaypoint[];
  planMode: 'sight' | 'door' | 'node';
  routingMode: 'beautiful' | 'convenient' | 'shortest';
  roundTrip?: boolean;
  title: string;
  description?: string;
  /** The copied tour. Its line is kept if the plan is unchanged. */
  sourceTourId?: string | null;
  /** A repeated key returns the tour that the first request saved. */
  idempotencyKey?: string;
};
export type TourCityList = {
  nextCursor: string | null;
  items: string[];
};
export type TourEdit = {
  waypoints?: RequestedWaypoint[];
  planMode?: 'sight' | 'door' | 'node';
  routingMode?: 'beautiful' | 'convenient' | 'shortest';
  roundTrip?: boolean;
  title?: string;
  description?: string;
  version: number;
};
export type SavedTourVersion = {
  id: string;
  version: number;
  isOwn: boolean;
  isFavorite: boolean;
};
export type SavedTourVersionList = {
  nextCursor: string | null;
  items: SavedTourVersion[];
};
export type Closure = {
  id: string;
  note: string;
  startsAt: string;
  endsAt: string;
  /** [lon, lat] */
  coordinates: number[][];
  /** A parallel line within this distance is on the closed way. */
  toleranceM: number;
};
export type ClosureList = {
  nextCursor: string | null;
  items: Closure[];
};
export type Position = {
  lat: number;
  lon: number;
};
export type EditorClosure = {
  /** [lon, lat] */
  coordinates: number[][];
  lengthM: number;
  id: string;
  note: string;
  startsAt: string;
  endsAt: string;
  points: Position[];
  /** Whether the current import has no way along the line. */
  isUnmatched: boolean;
};
export type EditorClosurePage = {
  nextCursor: string | null;
  items: EditorClosure[];
};
export type ClosureContent = {
  points: Position[];
  note: string;
  startsAt: string;
  endsAt: string;
};
export type ClosureLine = {
  /** [lon, lat] */
  coordinates: number[][];
  lengthM: number;
};
export type ClosurePoints = {
  points: Position[];
};
export type Photo = {
  id: string;
  url: string;
};
export type PhotoUpload = {
  file: Blob;
};
export type OperatorTour = {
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
  id: string;
  version: number;
  kind: 'official' | 'tip' | 'community' | 'private';
  status: 'draft' | 'saved' | 'published';
  title: string;
  ownerId: string | null;
  ownerName: string | null;
  isOwn: boolean;
  isFavorite: boolean;
  isFeatured: boolean;
  isRoundTrip: boolean;
  coverImageUrl: string | null;
  coverImageCredit: string | null;
  updatedAt: string;
  rating: number | null;
  ratingCount: number;
  city: string | null;
  nodeCount: number;
  firstNodeNumbers: number[];
  shape: LineString;
  description: string;
  planMode: 'sight' | 'door' | 'node';
  routingMode: 'beautiful' | 'convenient' | 'shortest';
  createdAt: string;
  /** Whether this route omits a private start or destination. */
  isTrimmed: boolean;
  cityOverride: string | null;
};
export type NewOperatorTour = {
  /** The id of an upload. Null removes the photo. */
  photoId?: string | null;
  photoCredit?: string;
  kind: 'official' | 'tip';
  title: string;
  description?: string;
  /** Empty for the city of the start. */
  cityOverride?: string;
  isPublished?: boolean;
  isFeatured?: boolean;
  plan?: RouteRequest;
  line?: LineMatchRequest;
};
export type OperatorTourEdit = {
  version: number;
  /** The id of an upload. Null removes the photo. */
  photoId?: string | null;
  photoCredit?: string;
  kind?: 'official' | 'tip';
  title?: string;
  description?: string;
  /** Empty for the city of the start. */
  cityOverride?: string;
  isPublished?: boolean;
  isFeatured?: boolean;
  plan?: RouteRequest;
  line?: LineMatchRequest;
};
export type FeaturedChoice = {
  version: number;
  isFeatured: boolean;
};
export type EditorSight = {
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
  isHidden: boolean;
};
export type EditorSightPage = {
  nextCursor: string | null;
  items: EditorSight[];
};
export type NewSight = {
  /** The id of an upload. Null removes the photo. */
  photoId?: string | null;
  photoCredit?: string;
  lat: number;
  lon: number;
  name: string;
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
    | 'artwork';
  description?: string;
  openingNotes?: string;
  isFeatured?: boolean;
  isHidden?: boolean;
};
export type SightEdit = {
  /** The id of an upload. Null removes the photo. */
  photoId?: string | null;
  photoCredit?: string;
  lat?: number;
  lon?: number;
  name?: string;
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
    | 'artwork';
  description?: string;
  openingNotes?: string;
  isFeatured?: boolean;
  isHidden?: boolean;
};
export type EditorNode = {
  id: string;
  number: number;
  network: 'tourist' | 'signposted';
  lat: number;
  lon: number;
  city: string | null;
  isHidden: boolean;
  /** Added or changed by an editor. */
  isEdited: boolean;
};
export type EditorNodeList = {
  nextCursor: string | null;
  items: EditorNode[];
};
export type NewNode = {
  lat: number;
  lon: number;
  number: number;
};
export type NodeEdit = {
  lat?: number;
  lon?: number;
  number?: number;
  isHidden?: boolean;
};
export type OpenReport = {
  id: string;
  reason: 'spam' | 'offensive' | 'dangerous' | 'privacy' | 'other';
  comment: string;
  createdAt: string;
};
export type ReportCase = {
  /** The id of the reported tour or experience. */
  id: string;
  tourId: string;
  tourTitle: string;
  /** Null if the target is the tour. */
  rating: number | null;
  text: string;
  authorName: string | null;
  canSuspendAuthor: boolean;
  reports: OpenReport[];
};
export type ReportCasePage = {
  nextCursor: string | null;
  items: ReportCase[];
};
export type ReportResolution = {
  action: 'remove' | 'suspend' | 'dismiss';
};
export type SuspendedUser = {
  id: string;
  displayName: string;
  suspendedAt: string;
};
export type SuspendedUserPage = {
  nextCursor: string | null;
  items: SuspendedUser[];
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
  useSuggestLoopsQuery,
  useLazySuggestLoopsQuery,
  useMatchLineMutation,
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
  useListExperiencesQuery,
  useLazyListExperiencesQuery,
  useCreateExperienceMutation,
  useUpdateExperienceMutation,
  useDeleteExperienceMutation,
  useListFeedQuery,
  useLazyListFeedQuery,
  useReportTourMutation,
  useReportExperienceMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListToursQuery,
  useLazyListToursQuery,
  useCreateTourMutation,
  useListTourCitiesQuery,
  useLazyListTourCitiesQuery,
  useGetTourQuery,
  useLazyGetTourQuery,
  useUpdateTourMutation,
  useDeleteTourMutation,
  usePreviewPublicationQuery,
  useLazyPreviewPublicationQuery,
  usePublishTourMutation,
  useUnpublishTourMutation,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  useListMyToursQuery,
  useLazyListMyToursQuery,
  useListSavedTourVersionsQuery,
  useLazyListSavedTourVersionsQuery,
  useListClosuresQuery,
  useLazyListClosuresQuery,
  useListEditorClosuresQuery,
  useLazyListEditorClosuresQuery,
  useCreateClosureMutation,
  useTraceClosureQuery,
  useLazyTraceClosureQuery,
  useGetEditorClosureQuery,
  useLazyGetEditorClosureQuery,
  useUpdateClosureMutation,
  useDeleteClosureMutation,
  useUploadPhotoMutation,
  useListEditorToursQuery,
  useLazyListEditorToursQuery,
  useCreateOperatorTourMutation,
  useGetOperatorTourQuery,
  useLazyGetOperatorTourQuery,
  useUpdateOperatorTourMutation,
  useDeleteOperatorTourMutation,
  useRefreshOperatorTourMutation,
  useFeatureCommunityTourMutation,
  useListEditorSightsQuery,
  useLazyListEditorSightsQuery,
  useCreateSightMutation,
  useGetEditorSightQuery,
  useLazyGetEditorSightQuery,
  useUpdateSightMutation,
  useListEditorNodesQuery,
  useLazyListEditorNodesQuery,
  useCreateNodeMutation,
  useUpdateNodeMutation,
  useListReportCasesQuery,
  useLazyListReportCasesQuery,
  useResolveReportCaseMutation,
  useListSuspendedUsersQuery,
  useLazyListSuspendedUsersQuery,
  useLiftSuspensionMutation,
} = injectedRtkApi;

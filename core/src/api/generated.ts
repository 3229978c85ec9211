import { baseApi as api } from './baseApi';
export const addTagTypes = ['region', 'routing', 'nodes'] as const;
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
      computeRoute: build.query<ComputeRouteApiResponse, ComputeRouteApiArg>({
        query: queryArg => ({ url: `/route`, method: 'POST', body: queryArg }),
        providesTags: ['routing'],
      }),
      listNodes: build.query<ListNodesApiResponse, ListNodesApiArg>({
        query: () => ({ url: `/nodes` }),
        providesTags: ['nodes'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetRegionApiResponse = /** status 200 OK */ Region;
export type GetRegionApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type ComputeRouteApiResponse = /** status 200 OK */ Route;
export type ComputeRouteApiArg = RouteRequest;
export type ListNodesApiResponse = /** status 200 OK */ NetworkNodePage;
export type ListNodesApiArg = void;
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
export const {
  useGetRegionQuery,
  useLazyGetRegionQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useComputeRouteQuery,
  useLazyComputeRouteQuery,
  useListNodesQuery,
  useLazyListNodesQuery,
} = injectedRtkApi;

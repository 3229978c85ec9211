import { baseApi as api } from './baseApi';
export const addTagTypes = ['region'] as const;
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
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetRegionApiResponse = /** status 200 OK */ Region;
export type GetRegionApiArg = void;
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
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
export const {
  useGetRegionQuery,
  useLazyGetRegionQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
} = injectedRtkApi;

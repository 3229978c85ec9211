import type { SocialLogin } from '@spokeway/core/account/socialLogin';
import type { MapSettings } from '@spokeway/core/map/mapViewProps';
import { createContext, use } from 'react';

import type { WebMapViewProps } from '../map/webMapViewProps';

export const BUILD_SETTINGS: MapSettings = {
  apiUrl: import.meta.env.API_URL,
  mapboxAccessToken: import.meta.env.MAPBOX_ACCESS_TOKEN || null,
};

/** What an entry point hands to the app. */
export interface Services extends Pick<WebMapViewProps, 'onMapCreated'> {
  socialLogin: SocialLogin;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext)!;
}

import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { useMapStyleOptions } from '@spokeway/core/map/useMapStyleOptions';

import { BUILD_SETTINGS } from '../../app/services';
import { useBanner } from '../../hooks/useBanner';

export function useMapStyleChoice(mapStyle: MapStyle, onChange: (mapStyle: MapStyle) => void) {
  return useMapStyleOptions({ ...BUILD_SETTINGS, mapStyle, onChange }, useBanner());
}

import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { useMapStyleOptions } from '@spokeway/core/map/useMapStyleOptions';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import type { IconName } from '../common/Icon';

const MAP_STYLE_ICONS: Record<MapStyle, IconName> = {
  street: 'map-outline',
  aerial: 'satellite-variant',
  city: 'city-variant-outline',
};

/** The props of an `OptionSheet` of map styles. */
export function useMapStyleChoice(mapStyle: MapStyle, onChange: (mapStyle: MapStyle) => void) {
  const { mapboxAccessToken } = usePlatform().buildSettings;
  const choice = useMapStyleOptions({ mapboxAccessToken, mapStyle, onChange }, useBanner());
  const options = choice.options.map(option => ({
    ...option,
    icon: MAP_STYLE_ICONS[option.value],
  }));
  return { ...choice, options };
}

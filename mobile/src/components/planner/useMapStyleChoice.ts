import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { getConfiguredMapStyles, MAP_STYLES } from '@spokeway/core/map/mapStyles';
import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import type { IconName } from '../common/Icon';

const MAP_STYLE_ICONS: Record<MapStyle, IconName> = {
  street: 'map-outline',
  aerial: 'satellite-variant',
  city: 'city-variant-outline',
};

/** The props of an `OptionSheet` of map styles. A style that is not configured says so. */
export function useMapStyleChoice(mapStyle: MapStyle, onChange: (mapStyle: MapStyle) => void) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const isConfigured = getConfiguredMapStyles({
    mapboxAccessToken: usePlatform().buildSettings.mapboxAccessToken,
    cityMap: useGetRegionQuery().data?.cityMap,
  });

  return {
    options: MAP_STYLES.map(value => ({
      value,
      icon: MAP_STYLE_ICONS[value],
      label: t(`planner.mapStyle.${value}`),
      description: isConfigured[value] ? undefined : t('planner.mapStyle.notConfigured'),
    })),
    selectedValue: isConfigured[mapStyle] ? mapStyle : 'street',
    onSelect(value: MapStyle) {
      if (isConfigured[value]) {
        onChange(value);
      } else {
        const name = t(`planner.mapStyle.${value}`);
        showBanner(t('planner.mapStyle.notConfiguredNamed', { name }), { tone: 'info' });
      }
    },
  };
}

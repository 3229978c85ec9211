import { useTranslation } from 'react-i18next';

import { useGetRegionQuery } from '../api/generated';
import type { Banners } from '../hooks/banner';
import { getConfiguredMapStyles, MAP_STYLES } from './mapStyles';
import type { MapSettings, MapStyle } from './mapViewProps';

interface MapStyleChoice extends Pick<MapSettings, 'mapboxAccessToken'> {
  mapStyle: MapStyle;
  onChange(mapStyle: MapStyle): void;
}

/** The options of a map style picker. A style that is not configured says so. */
export function useMapStyleOptions(choice: MapStyleChoice, { showBanner }: Banners) {
  const { mapboxAccessToken, mapStyle, onChange } = choice;
  const { t } = useTranslation();
  const cityMap = useGetRegionQuery().data?.cityMap;
  const isConfigured = getConfiguredMapStyles({ mapboxAccessToken, cityMap });

  return {
    options: MAP_STYLES.map(value => ({
      value,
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

import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { getConfiguredMapStyles, MAP_STYLES } from '@spokeway/core/map/mapStyles';
import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';

const MAP_STYLE_ICONS: Record<MapStyle, IconName> = {
  street: 'map-outline',
  aerial: 'satellite-variant',
  city: 'city-variant-outline',
};

interface MapStyleButtonProps {
  mapStyle: MapStyle;
  onChange(mapStyle: MapStyle): void;
}

/** The layer switcher. */
export function MapStyleButton({ mapStyle, onChange }: MapStyleButtonProps) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const [isOpen, setIsOpen] = useState(false);
  const isConfigured = getConfiguredMapStyles({
    mapboxAccessToken: usePlatform().buildSettings.mapboxAccessToken ?? '',
    cityMap: useGetRegionQuery().data?.cityMap,
  });

  function selectMapStyle(value: MapStyle) {
    if (isConfigured[value]) {
      onChange(value);
    } else {
      const name = t(`planner.mapStyle.${value}`);
      showBanner(t('planner.mapStyle.notConfiguredNamed', { name }), { tone: 'info' });
    }
  }

  return (
    <>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={t('planner.mapStyle.title')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('planner.mapStyle.title')}
        isVisible={isOpen}
        options={MAP_STYLES.map(value => ({
          value,
          icon: MAP_STYLE_ICONS[value],
          label: t(`planner.mapStyle.${value}`),
          description: isConfigured[value] ? undefined : t('planner.mapStyle.notConfigured'),
        }))}
        selectedValue={isConfigured[mapStyle] ? mapStyle : 'street'}
        onSelect={selectMapStyle}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

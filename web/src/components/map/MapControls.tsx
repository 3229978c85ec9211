import {
  mdiCityVariantOutline,
  mdiLayersOutline,
  mdiMapOutline,
  mdiMinus,
  mdiPlus,
  mdiSatelliteVariant,
} from '@mdi/js';
import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import type { MapLibreMap } from 'maplibre-gl';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { MenuItem, Popover } from '../common/Popover';
import styles from './MapControls.module.css';
import { useMapStyleChoice } from './useMapStyleChoice';

const MAP_STYLE_ICONS: Record<MapStyle, string> = {
  street: mdiMapOutline,
  aerial: mdiSatelliteVariant,
  city: mdiCityVariantOutline,
};

interface MapControlsProps extends PropsWithChildren {
  /** From the map's `onMapCreated`. */
  map: MapLibreMap | null;
  mapStyle: MapStyle;
  onMapStyleChange(mapStyle: MapStyle): void;
}

/** The layer switcher and the zoom buttons in a map's corner. `children` are further buttons. */
export function MapControls({ map, mapStyle, onMapStyleChange, children }: MapControlsProps) {
  const { t } = useTranslation();
  const { options, selectedValue, onSelect } = useMapStyleChoice(mapStyle, onMapStyleChange);

  return (
    <div className={styles.controls}>
      <Popover
        renderTrigger={props => (
          <IconButton
            variant="floating"
            icon={mdiLayersOutline}
            label={t('planner.mapStyle.title')}
            {...props}
          />
        )}
      >
        {options.map(({ value, label, description }) => (
          <MenuItem
            key={value}
            icon={MAP_STYLE_ICONS[value]}
            description={description}
            isSelected={value === selectedValue}
            onClick={() => onSelect(value)}
          >
            {label}
          </MenuItem>
        ))}
      </Popover>
      {/* `originalEvent` marks the camera change as the user's. */}
      <IconButton
        variant="floating"
        icon={mdiPlus}
        label={t('web.map.zoomIn')}
        onClick={event => map?.zoomIn({}, { originalEvent: event.nativeEvent })}
      />
      <IconButton
        variant="floating"
        icon={mdiMinus}
        label={t('web.map.zoomOut')}
        onClick={event => map?.zoomOut({}, { originalEvent: event.nativeEvent })}
      />
      {children}
    </div>
  );
}

import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { useMapStyleChoice } from './useMapStyleChoice';

interface MapStyleButtonProps {
  mapStyle: MapStyle;
  onChange(mapStyle: MapStyle): void;
}

/** The layer switcher. */
export function MapStyleButton({ mapStyle, onChange }: MapStyleButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const choice = useMapStyleChoice(mapStyle, onChange);
  const title = t('planner.mapStyle.title');

  return (
    <>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)} {...choice} />
    </>
  );
}

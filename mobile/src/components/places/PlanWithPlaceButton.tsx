import { getPlaceName } from '@spokeway/core/places/placeTexts';
import type { Destination } from '@spokeway/core/places/routeToPlace';
import { WAYPOINT_ROLES } from '@spokeway/core/planner/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { useOpenInPlanner } from '../planner/useOpenInPlanner';

/** Opens the menu "Use as start / stopover / destination". */
export function PlanWithPlaceButton({ place }: { place: Destination }) {
  const { t } = useTranslation();
  const { openPlaceAs } = useOpenInPlanner();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant="tonal"
        icon="map-marker-plus-outline"
        label={t('places.useInPlanner')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={getPlaceName(t, place)}
        isVisible={isOpen}
        options={WAYPOINT_ROLES.map(role => ({ value: role, label: t(`planner.useAs.${role}`) }))}
        onSelect={role => openPlaceAs(place, role)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

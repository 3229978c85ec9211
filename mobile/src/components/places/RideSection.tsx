import { getRideText } from '@spokeway/core/places/placeTexts';
import type { PlaceDetail } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { RiderPosition } from '@spokeway/core/places/useRiderPosition';
import { type RideToPlace, useRouteToPlace } from '@spokeway/core/places/useRouteToPlace';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocatedRider } from '../../hooks/useLocatedRider';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NodeBadge } from '../common/NodeBadge';
import { Text } from '../common/Text';
import { PlaceMapPreview } from './PlaceMapPreview';
import { PositionNotice } from './PositionNotice';
import { useRideToPlace } from './useRideToPlace';

/** How to reach a place by bike: a map, "Ride here" and the nearest node. */
export function RideSection({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const rider = useLocatedRider();
  const ride = useRouteToPlace(rider.position, place);
  const node = place.nearestNode;

  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {t('places.byBike')}
      </Text>
      <Card hasDividers>
        <PlaceMapPreview place={place} {...ride.map} />
        <RideRow place={place} rider={rider} ride={ride} />
        {node && (
          <ListRow
            leading={<NodeBadge number={node.number} size={24} />}
            title={t('places.nearestNode')}
            subtitle={t('places.nodeDistance', { distance: formatDistance(node.distanceM) })}
          />
        )}
      </Card>
      {rider.failure && <PositionNotice failure={rider.failure} />}
    </View>
  );
}

interface RideRowProps {
  place: PlaceDetail;
  rider: RiderPosition;
  ride: RideToPlace;
}

/** Starts guidance. While the position is unknown, it first finds the distance and time. */
function RideRow({ place, rider, ride }: RideRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { rideToPlace, isStarting } = useRideToPlace();
  const isBusy = rider.position ? isStarting : rider.isLocating;

  return (
    <ListRow
      icon={rider.position ? 'navigation-variant' : 'crosshairs-gps'}
      title={t('places.rideHere')}
      subtitle={rider.position ? getRideText(t, formatters, ride) : t('places.rideHint')}
      trailing={isBusy ? <ActivityIndicator color={colors.accent} /> : undefined}
      onPress={
        isBusy ? undefined : () => (rider.position ? rideToPlace(place) : rider.locateRider())
      }
    />
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

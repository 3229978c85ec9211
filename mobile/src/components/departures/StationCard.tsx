import type { ReachableStation } from '@spokeway/core/api/generated';
import { type BoardClock, getRideLine } from '@spokeway/core/departures/departureTexts';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { useOpenPlace } from '../places/useOpenPlace';
import { useRideToPlace } from '../places/useRideToPlace';
import { DepartureRow } from './DepartureRow';

interface StationCardProps {
  station: ReachableStation;
  clock: BoardClock;
  isQuickest: boolean;
}

/** A station with the ride to it and the trains that the rider can still reach. */
export function StationCard({ station, clock, isQuickest }: StationCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openPlace = useOpenPlace();
  const { rideToPlace, isStarting } = useRideToPlace();
  const { stop, departures } = station;

  return (
    <Card hasDividers>
      <View style={styles.section}>
        {isQuickest && (
          <Text variant="captionStrong" color="accent">
            {t('departures.train.quickest')}
          </Text>
        )}
        <Text variant="heading" role="heading">
          {stop.name}
        </Text>
        <Text variant="label" color="textSecondary">
          {getRideLine(t, formatters, station, clock)}
        </Text>
      </View>
      {departures?.map((departure, index) => (
        <DepartureRow key={index} departure={departure} clock={clock} />
      ))}
      {!departures?.length && (
        <Text
          variant="label"
          color={departures ? 'textSecondary' : 'warning'}
          style={styles.section}
        >
          {t(departures ? 'departures.train.noTrains' : 'departures.unavailable')}
        </Text>
      )}
      <View style={[styles.section, styles.actions]}>
        <Button
          variant={isQuickest ? 'filled' : 'tonal'}
          icon="bike"
          label={t('departures.train.rideThere')}
          isLoading={isStarting}
          onPress={() => rideToPlace(stop)}
          style={styles.mainAction}
        />
        <IconButton
          variant="tonal"
          icon="timetable"
          label={t('departures.train.allDepartures', { name: stop.name })}
          onPress={() => openPlace(stop)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
});

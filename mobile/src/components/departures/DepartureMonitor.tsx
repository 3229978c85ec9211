import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { DepartureBoard } from '@spokeway/core/api/generated';
import { type LiveQuery, useDepartureBoard } from '@spokeway/core/departures/liveQueries';
import type { Stop } from '@spokeway/core/departures/useStop';
import { joinFacts } from '@spokeway/core/format/joinFacts';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getDistanceM, type Position } from '@spokeway/core/geometry/position';
import { getPlaceName } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { PlanWithPlaceButton } from '../places/PlanWithPlaceButton';
import { useRideToPlace } from '../places/useRideToPlace';
import { DepartureRow } from './DepartureRow';
import { DeparturesFailure } from './DeparturesFailure';
import { DepartureSkeleton } from './DepartureSkeleton';
import { LiveStatusLine } from './LiveStatusLine';

interface DepartureMonitorProps {
  stop: Stop;
  riderPosition: Position | null;
}

export function DepartureMonitor({ stop, riderPosition }: DepartureMonitorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const query = useDepartureBoard(stop.stopId, useIsFocused());
  const { rideToPlace, isStarting } = useRideToPlace();
  const distance = riderPosition && formatDistance(getDistanceM(riderPosition, stop));
  const location = distance ? t('places.fromYou', { distance }) : stop.city;

  return (
    <Screen
      overline={joinFacts([t('departures.title'), location])}
      title={getPlaceName(t, stop)}
      headerActions={
        <IconButton
          icon="information-outline"
          label={t('departures.aboutStop')}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: stop.id })}
        />
      }
      actions={
        <>
          <Button
            icon="bike"
            label={t('departures.rideToStop')}
            isLoading={isStarting}
            onPress={() => rideToPlace(stop)}
            style={styles.mainAction}
          />
          <PlanWithPlaceButton place={stop} />
        </>
      }
    >
      <Board query={query} />
    </Screen>
  );
}

function Board({ query }: { query: LiveQuery<DepartureBoard> }) {
  const { t } = useTranslation();
  const { data: board, status } = query;

  if (!board) {
    return query.error ? <DeparturesFailure {...query} /> : <DepartureSkeleton />;
  }
  return (
    <>
      <LiveStatusLine status={status} clock={board} departures={board.items} />
      {board.items.length === 0 ? (
        <EmptyState
          icon="timetable"
          title={t('departures.emptyTitle')}
          message={t('departures.emptyMessage')}
        />
      ) : (
        <Card hasDividers>
          {board.items.map((departure, index) => (
            <DepartureRow key={index} departure={departure} clock={board} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });

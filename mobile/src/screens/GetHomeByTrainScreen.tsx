import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useReachableStations } from '@spokeway/core/departures/liveQueries';
import type { Position } from '@spokeway/core/geometry/position';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DeparturesFailure } from '../components/departures/DeparturesFailure';
import { DepartureSkeleton } from '../components/departures/DepartureSkeleton';
import { LiveStatusLine } from '../components/departures/LiveStatusLine';
import { StationCard } from '../components/departures/StationCard';
import { useLocatedRider } from '../hooks/useLocatedRider';
import type { RootStackParamList } from '../navigation/paramLists';
import { usePlatform } from '../platform/PlatformContext';

type GetHomeByTrainScreenProps = NativeStackScreenProps<RootStackParamList, 'GetHomeByTrain'>;

export function GetHomeByTrainScreen({ route: { params } }: GetHomeByTrainScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('departures.train.title')}>
      {params ? <StationList position={params.position} /> : <StationsNearRider />}
    </Screen>
  );
}

function StationsNearRider() {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { position, failure, isLocating, locateRider } = useLocatedRider();
  // The position that an earlier screen stored may be hours old.
  const [isPositionCurrent, setIsPositionCurrent] = useState(false);

  const renewPosition = useEffectEvent(() => locateRider().then(() => setIsPositionCurrent(true)));
  useEffect(() => void renewPosition(), []);

  if (isPositionCurrent && position) {
    return <StationList position={position} />;
  }
  if (!isPositionCurrent || !failure) {
    return <DepartureSkeleton />;
  }
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('places.location.title')}
      message={t(`places.location.${failure}`)}
    >
      {failure === 'denied' && (
        <Button label={t('planner.openSettings')} onPress={location.openSettings} />
      )}
      <Button
        variant="tonal"
        label={t('common.retry')}
        isLoading={isLocating}
        onPress={locateRider}
      />
    </EmptyState>
  );
}

function StationList({ position }: { position: Position }) {
  const { t } = useTranslation();
  const query = useReachableStations(position, useIsFocused());
  const { data: list, status } = query;

  if (!list) {
    return query.error ? <DeparturesFailure {...query} /> : <DepartureSkeleton />;
  }
  if (list.items.length === 0) {
    return (
      <EmptyState
        icon="train"
        title={t('departures.train.noStationTitle')}
        message={t('departures.train.noStationMessage')}
      />
    );
  }
  const departures = list.items.flatMap(station => station.departures ?? []);
  return (
    <>
      {departures.length > 0 && (
        <LiveStatusLine status={status} clock={list} departures={departures} />
      )}
      {list.items.map((station, index) => (
        <StationCard
          key={station.stop.id}
          station={station}
          clock={list}
          isQuickest={index === 0}
        />
      ))}
    </>
  );
}

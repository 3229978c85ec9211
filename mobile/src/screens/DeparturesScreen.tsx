import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useStop } from '@spokeway/core/departures/useStop';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DepartureMonitor } from '../components/departures/DepartureMonitor';
import { DeparturesFailure } from '../components/departures/DeparturesFailure';
import { DepartureSkeleton } from '../components/departures/DepartureSkeleton';
import { useLocatedRider } from '../hooks/useLocatedRider';
import type { RootStackParamList } from '../navigation/paramLists';

export function DeparturesScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Departures'>) {
  const { t } = useTranslation();
  const { params } = route;
  const rider = useLocatedRider();
  const { stop, ...query } = useStop(params);

  if (stop) {
    const position = 'position' in params ? params.position : rider.position;
    return <DepartureMonitor key={stop.id} stop={stop} riderPosition={position} />;
  }
  const pendingState = query.error ? <DeparturesFailure {...query} /> : <DepartureSkeleton />;
  return (
    <Screen title={t('departures.title')}>
      {stop === null ? (
        <EmptyState
          icon="bus-stop"
          title={t('departures.noStopTitle')}
          message={t('departures.noStopMessage')}
        />
      ) : (
        pendingState
      )}
    </Screen>
  );
}

import type { Tour } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';
import { SecondaryAction } from '../common/SecondaryAction';
import { DownloadGpxButton } from '../downloads/DownloadGpxButton';
import { useStartRide } from '../guidance/useStartRide';
import { useOpenInPlanner } from '../planner/useOpenInPlanner';

export function TourActionBar({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const startRide = useStartRide();
  const { openTour } = useOpenInPlanner();
  const { id: tourId, title, routingMode } = tour;

  return (
    <ActionBar>
      <Button
        icon="navigation-variant"
        label={t('guidance.navigate')}
        onPress={() => startRide({ title, route: tour, tourId, routingMode })}
        style={styles.mainButton}
      />
      <SecondaryAction
        icon="pencil-outline"
        label={t('tours.detail.editInPlanner')}
        onPress={() => openTour(tour)}
      />
      <DownloadGpxButton routeDownload={{ title, route: tour, tourId, routingMode }} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });

import { skipNextStopover } from '@spokeway/core/guidance/guidanceActions';
import { selectRideOverview } from '@spokeway/core/guidance/guidanceSelectors';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ListRow } from '../common/ListRow';
import { useOpenTransit } from './useOpenTransit';

export function RideMenu({ onClose, onShowRoute }: { onClose(): void; onShowRoute(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTransit = useOpenTransit();
  const { showBanner } = useBanner();
  const stopover = useAppSelector(state => selectRideOverview(state)?.nextStopover);
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  async function skipStopover() {
    if (!(await dispatch(skipNextStopover()))) {
      showBanner(t('guidance.menu.skippedWithoutRoute'), { tone: 'warning' });
    } else {
      showBanner(t('guidance.menu.skipped'));
    }
  }

  return (
    <>
      <ListRow
        icon="bus-clock"
        title={t('guidance.menu.departures')}
        onPress={closeAndRun(() => openTransit('Departures'))}
      />
      <ListRow
        icon="train"
        title={t('guidance.menu.homeByTrain')}
        onPress={closeAndRun(() => openTransit('GetHomeByTrain'))}
      />
      <ListRow
        icon="map-outline"
        title={t('guidance.menu.showRoute')}
        trailing={null}
        onPress={closeAndRun(onShowRoute)}
      />
      {stopover && (
        <ListRow
          icon="map-marker-remove-outline"
          title={t('guidance.menu.skipStopover')}
          subtitle={
            stopover.nodeNumber === null
              ? stopover.label
              : t('common.node', { number: stopover.nodeNumber })
          }
          trailing={null}
          onPress={closeAndRun(skipStopover)}
        />
      )}
    </>
  );
}

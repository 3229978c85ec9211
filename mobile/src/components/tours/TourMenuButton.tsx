import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { useNavigation } from '@react-navigation/native';
import { type Tour } from '@spokeway/core/api/generated';
import { createUnchangedDraft, type TourDraft } from '@spokeway/core/tours/saveTour';
import { listTourActions, type TourAction } from '@spokeway/core/tours/tourActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { IconButton } from '../common/IconButton';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { useOpenInPlanner } from '../planner/useOpenInPlanner';
import { DeleteTourDialog } from './DeleteTourDialog';
import { ReportSheet } from './ReportSheet';
import { SaveTourSheet } from './SaveTourSheet';
import { useBlocking } from './useBlocking';

export function TourMenuButton({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { openTour } = useOpenInPlanner();
  const { blockUser, unpublishTour } = useTourRequests(useBanner());
  const options = useMenuOptions(tour);
  const [overlay, setOverlay] = useState<'menu' | 'delete' | 'report' | null>(null);
  const [draft, setDraft] = useState<TourDraft | null>(null);
  const onClose = () => setOverlay(null);

  const handlers: Record<TourAction, () => unknown> = {
    editInPlanner: () => openTour(tour),
    editDetails: () => setDraft(createUnchangedDraft(tour)),
    publish: () => navigation.navigate('PublishTour', { tourId: tour.id }),
    unpublish: () => unpublishTour(tour.id),
    delete: () => setOverlay('delete'),
    report: () => setOverlay('report'),
    block: () => blockUser({ id: tour.ownerId!, displayName: tour.ownerName! }, closeScreen),
  };

  return (
    <>
      <IconButton
        variant="floating"
        icon="dots-horizontal"
        label={t('tours.detail.more')}
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        title={tour.title}
        isVisible={overlay === 'menu'}
        options={options}
        onSelect={action => handlers[action]()}
        onClose={onClose}
      />
      {overlay === 'delete' && <DeleteTourDialog tour={tour} onClose={onClose} />}
      {overlay === 'report' && (
        <ReportSheet target={{ kind: 'tour', id: tour.id }} onClose={onClose} />
      )}
      {draft && (
        <SaveTourSheet
          title={t('tours.detail.editDetails')}
          draft={draft}
          onSaved={({ id }) => navigation.navigate('TourDetail', { tourId: id })}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

function useMenuOptions(tour: Tour): SheetOption<TourAction>[] {
  const { t } = useTranslation();
  const { getBlockOption } = useBlocking();
  const options: Record<TourAction, Omit<SheetOption<TourAction>, 'value'>> = {
    editInPlanner: {
      icon: 'map-marker-path',
      label: t('tours.detail.editInPlanner'),
      description: tour.isOwn ? undefined : t('tours.detail.editCopy'),
    },
    editDetails: { icon: 'pencil-outline', label: t('tours.detail.editDetails') },
    publish: {
      icon: 'earth',
      label: t('tours.publication.publish'),
      description: t('tours.publication.publishHint'),
    },
    unpublish: {
      icon: 'lock-outline',
      label: t('tours.publication.unpublish'),
      description: t('tours.publication.unpublishHint'),
    },
    delete: { icon: 'trash-can-outline', label: t('tours.detail.delete'), isDestructive: true },
    report: { icon: 'flag-outline', label: t('tours.moderation.report.tour') },
    block: getBlockOption(tour.ownerName ?? ''),
  };
  return listTourActions(tour).map(value => ({ ...options[value], value }));
}

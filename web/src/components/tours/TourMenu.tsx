import {
  mdiEarth,
  mdiFlagOutline,
  mdiLockOutline,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import type { Tour } from '@spokeway/core/api/generated';
import { createUnchangedDraft, type TourDraft } from '@spokeway/core/tours/saveTour';
import { listTourActions, type TourAction } from '@spokeway/core/tours/tourActions';
import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { getTourPath } from '../../app/links';
import { PATHS } from '../../app/paths';
import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuItem } from '../common/Popover';
import { ActionMenu, BlockMenuItem } from './ActionMenu';
import { PublishDialog } from './PublishDialog';
import { ReportDialog } from './ReportDialog';
import SaveTourDialog from './SaveTourDialog';

type TourDialog = 'publish' | 'delete' | 'report';

export function TourMenu({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [dialog, setDialog] = useState<TourDialog | null>(null);
  const [draft, setDraft] = useState<TourDraft | null>(null);
  const onClose = () => setDialog(null);

  return (
    <>
      <ActionMenu label={t('tours.detail.more')}>
        <TourMenuItems
          tour={tour}
          onOpenDialog={setDialog}
          onEditDetails={() => setDraft(createUnchangedDraft(tour))}
        />
      </ActionMenu>
      {dialog === 'publish' && <PublishDialog tourId={tour.id} onClose={onClose} />}
      {dialog === 'report' && (
        <ReportDialog target={{ kind: 'tour', id: tour.id }} onClose={onClose} />
      )}
      {dialog === 'delete' && <DeleteTourDialog tour={tour} onClose={onClose} />}
      {draft && (
        <SaveTourDialog
          title={t('tours.detail.editDetails')}
          draft={draft}
          onSaved={({ id }) => id !== tour.id && navigate(getTourPath(id))}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}

interface TourMenuItemsProps {
  tour: Tour;
  onOpenDialog(dialog: TourDialog): void;
  onEditDetails(): void;
}

function TourMenuItems({ tour, onOpenDialog, onEditDetails }: TourMenuItemsProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { blockUser, unpublishTour } = useTourRequests(useBanner());
  const blockOwner = () =>
    blockUser({ id: tour.ownerId!, displayName: tour.ownerName! }, () =>
      navigate(`${PATHS.tours}?kind=community`, { replace: true }),
    );

  const items: Record<TourAction, ReactNode> = {
    // This action is the page's main button.
    editInPlanner: null,
    editDetails: (
      <MenuItem icon={mdiPencilOutline} onClick={onEditDetails}>
        {t('tours.detail.editDetails')}
      </MenuItem>
    ),
    publish: (
      <MenuItem
        icon={mdiEarth}
        description={t('tours.publication.publishHint')}
        onClick={() => onOpenDialog('publish')}
      >
        {t('tours.publication.publish')}
      </MenuItem>
    ),
    unpublish: (
      <MenuItem
        icon={mdiLockOutline}
        description={t('tours.publication.unpublishHint')}
        onClick={() => unpublishTour(tour.id)}
      >
        {t('tours.publication.unpublish')}
      </MenuItem>
    ),
    delete: (
      <MenuItem icon={mdiTrashCanOutline} onClick={() => onOpenDialog('delete')}>
        {t('tours.detail.delete')}
      </MenuItem>
    ),
    report: (
      <MenuItem icon={mdiFlagOutline} onClick={() => onOpenDialog('report')}>
        {t('tours.moderation.report.tour')}
      </MenuItem>
    ),
    block: <BlockMenuItem name={tour.ownerName ?? ''} onClick={blockOwner} />,
  };
  return listTourActions(tour).map(action => <Fragment key={action}>{items[action]}</Fragment>);
}

function DeleteTourDialog({ tour, onClose }: { tour: Tour; onClose(): void }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { deleteTour, isPending } = useTourRequests(useBanner());
  const openMyTours = () => navigate(PATHS.myTours, { replace: true });

  return (
    <ConfirmDialog
      title={t('tours.detail.deleteTitle')}
      message={t('tours.detail.deleteMessage', { title: tour.title })}
      confirmLabel={t('common.delete')}
      isLoading={isPending}
      onConfirm={() => deleteTour(tour.id, openMyTours).then(onClose)}
      onCancel={onClose}
    />
  );
}

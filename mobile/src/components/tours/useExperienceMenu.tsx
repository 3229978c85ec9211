import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { type Experience } from '@spokeway/core/api/generated';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { ExperienceSheet } from './ExperienceSheet';
import { ReportSheet } from './ReportSheet';
import { useBlocking } from './useBlocking';

type ExperienceAction = 'edit' | 'delete' | 'report' | 'block';

/** Returns the function that opens the menu of an experience, and the element to render once. */
export function useExperienceMenu() {
  const { t } = useTranslation();
  const { blockUser, getBlockOption } = useBlocking();
  const [state, setState] = useState<{ experience: Experience; action?: ExperienceAction }>();
  const openMenu = (experience: Experience) => setState({ experience });
  const onClose = () => setState(undefined);

  if (!state) {
    return { openMenu, menu: null };
  }
  const { experience, action } = state;
  const { id, isOwn, tourId, authorId, authorName } = experience;
  const options: SheetOption<ExperienceAction>[] = isOwn
    ? [
        { value: 'edit', icon: 'pencil-outline', label: t('tours.experiences.edit') },
        {
          value: 'delete',
          icon: 'trash-can-outline',
          label: t('tours.experiences.delete'),
          isDestructive: true,
        },
      ]
    : [
        { value: 'report', icon: 'flag-outline', label: t('tours.moderation.report.experience') },
        getBlockOption(authorName),
      ];

  function selectAction(value: ExperienceAction) {
    if (value === 'block') {
      void blockUser({ id: authorId, displayName: authorName });
    } else {
      setState({ experience, action: value });
    }
  }

  const menu = (
    <>
      <OptionSheet
        title={authorName}
        isVisible={!action}
        options={options}
        onSelect={selectAction}
        onClose={onClose}
      />
      {action === 'edit' && <ExperienceSheet tourId={tourId} onClose={onClose} />}
      {action === 'delete' && <DeleteExperienceDialog tourId={tourId} onClose={onClose} />}
      {action === 'report' && <ReportSheet target={{ kind: 'experience', id }} onClose={onClose} />}
    </>
  );
  return { openMenu, menu };
}

function DeleteExperienceDialog({ tourId, onClose }: { tourId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { deleteExperience, isPending } = useTourRequests(useBanner());

  return (
    <ConfirmDialog
      isVisible
      title={t('tours.experiences.deleteTitle')}
      message={t('tours.experiences.deleteMessage')}
      confirmLabel={t('common.delete')}
      isConfirming={isPending}
      onConfirm={() => deleteExperience(tourId).then(onClose)}
      onCancel={onClose}
    />
  );
}

import { mdiFlagOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { Experience } from '@spokeway/core/api/generated';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Paragraphs } from '../common/Paragraphs';
import { MenuItem } from '../common/Popover';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ActionMenu, BlockMenuItem } from './ActionMenu';
import styles from './ExperienceCard.module.css';
import { ExperienceDialog } from './ExperienceDialog';
import { Stars } from './Rating';
import { ReportDialog } from './ReportDialog';

export function ExperienceCard({ experience }: { experience: Experience }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { authorName, isOwn, rating, text, createdAt } = experience;

  return (
    <li className={styles.card}>
      <div className={styles.header}>
        <div className={styles.author}>
          <Text isStrong>{isOwn ? t('tours.experiences.you') : authorName}</Text>
          <Row>
            <Stars rating={rating} />
            <Text size="label" isMuted>
              {formatDate(createdAt)}
            </Text>
          </Row>
        </div>
        <ExperienceMenu experience={experience} />
      </div>
      <Paragraphs text={text} />
    </li>
  );
}

function ExperienceMenu({ experience }: { experience: Experience }) {
  const { id, tourId, isOwn, authorId, authorName } = experience;
  const { t } = useTranslation();
  const { blockUser, deleteExperience, isPending } = useTourRequests(useBanner());
  const [dialog, setDialog] = useState<'edit' | 'delete' | 'report' | null>(null);
  const onClose = () => setDialog(null);

  return (
    <>
      <ActionMenu label={t('tours.experiences.more', { name: authorName })}>
        {isOwn ? (
          <>
            <MenuItem icon={mdiPencilOutline} onClick={() => setDialog('edit')}>
              {t('tours.experiences.edit')}
            </MenuItem>
            <MenuItem icon={mdiTrashCanOutline} onClick={() => setDialog('delete')}>
              {t('tours.experiences.delete')}
            </MenuItem>
          </>
        ) : (
          <>
            <MenuItem icon={mdiFlagOutline} onClick={() => setDialog('report')}>
              {t('tours.moderation.report.experience')}
            </MenuItem>
            <BlockMenuItem
              name={authorName}
              onClick={() => blockUser({ id: authorId, displayName: authorName })}
            />
          </>
        )}
      </ActionMenu>
      {dialog === 'edit' && <ExperienceDialog tourId={tourId} onClose={onClose} />}
      {dialog === 'report' && (
        <ReportDialog target={{ kind: 'experience', id }} onClose={onClose} />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('tours.experiences.deleteTitle')}
          message={t('tours.experiences.deleteMessage')}
          confirmLabel={t('common.delete')}
          isLoading={isPending}
          onConfirm={() => deleteExperience(tourId).then(onClose)}
          onCancel={onClose}
        />
      )}
    </>
  );
}

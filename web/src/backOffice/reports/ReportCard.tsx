import {
  type ReportCase,
  type ReportResolution,
  useResolveReportCaseMutation,
} from '@spokeway/core/api/generated';
import { joinFacts } from '@spokeway/core/format/joinFacts';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { getTourPath } from '../../app/links';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Row, Stack } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { useBanner } from '../../hooks/useBanner';
import styles from './ReportCard.module.css';

type ReportAction = ReportResolution['action'];

function getTargetLine(t: TFunction, { rating, authorName: name }: ReportCase): string {
  if (rating !== null) {
    return joinFacts([
      t('backOffice.reports.experienceBy', { name }),
      t('tours.ratingLabel', { rating }),
    ]);
  }
  return name === null
    ? t('backOffice.reports.operatorTour')
    : t('backOffice.reports.tourBy', { name });
}

export function ReportCard({ reportCase }: { reportCase: ReportCase }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { tourId, tourTitle, text, reports } = reportCase;

  return (
    <article className={styles.card}>
      <Stack gap="xs">
        <Text size="label" isMuted>
          {getTargetLine(t, reportCase)}
        </Text>
        <h2>
          <Link to={getTourPath(tourId)}>{tourTitle}</Link>
        </h2>
      </Stack>
      <blockquote className={styles.quote}>
        <Text isMuted={!text}>{text || t('backOffice.reports.noText')}</Text>
      </blockquote>
      <Stack as="ul" gap="sm">
        {reports.map(({ id, reason, comment, createdAt }) => (
          <li key={id}>
            <Row>
              <span className={styles.reason}>{t(`tours.moderation.reason.${reason}`)}</span>
              <Text as="span" size="label" isMuted>
                {formatDate(createdAt)}
              </Text>
            </Row>
            {comment && <Text size="label">{comment}</Text>}
          </li>
        ))}
      </Stack>
      <ReportActions reportCase={reportCase} />
    </article>
  );
}

function ReportActions({ reportCase }: { reportCase: ReportCase }) {
  const { id: targetId, authorName, canSuspendAuthor } = reportCase;
  const { t } = useTranslation();
  const { showBanner, showErrorBanner } = useBanner();
  const [resolveCase, { isLoading }] = useResolveReportCaseMutation();
  const [pendingAction, setPendingAction] = useState<'remove' | 'suspend' | null>(null);
  const removeMessage = authorName === null ? 'withdrawMessage' : 'removeMessage';

  const applyAction = (action: ReportAction) =>
    resolveCase({ targetId, reportResolution: { action } })
      .unwrap()
      .then(() => showBanner(t(`backOffice.reports.done.${action}`)), showErrorBanner)
      .finally(() => setPendingAction(null));

  return (
    <Row>
      <Button
        variant="tonal"
        isLoading={isLoading && !pendingAction}
        onClick={() => applyAction('dismiss')}
      >
        {t('backOffice.reports.dismiss')}
      </Button>
      <Button variant="outlined" onClick={() => setPendingAction('remove')}>
        {t('backOffice.reports.remove')}
      </Button>
      {canSuspendAuthor && (
        <Button variant="outlined" onClick={() => setPendingAction('suspend')}>
          {t('backOffice.reports.suspend')}
        </Button>
      )}
      {pendingAction && (
        <ConfirmDialog
          title={t(`backOffice.reports.${pendingAction}Title`, { name: authorName })}
          message={t(
            `backOffice.reports.${pendingAction === 'remove' ? removeMessage : 'suspendMessage'}`,
          )}
          confirmLabel={t(`backOffice.reports.${pendingAction}`)}
          isLoading={isLoading}
          onConfirm={() => applyAction(pendingAction)}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </Row>
  );
}

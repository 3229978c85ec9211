import { mdiShieldHomeOutline } from '@mdi/js';
import type { Tour } from '@spokeway/core/api/generated';
import { usePublication, useTrimComparison } from '@spokeway/core/tours/usePublication';
import { useTourMapContent } from '@spokeway/core/tours/useTourMapContent';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { DetailFigure } from '../common/DetailFigure';
import { Dialog } from '../common/Dialog';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';
import { SkeletonList } from '../common/Skeleton';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { MapView } from '../map/MapView';
import { TermsNotice } from './TermsNotice';
import { TourSummary } from './TourSummary';

/** Shows the owner the tour as others will get it, and publishes it. */
export function PublishDialog({ tourId, onClose }: { tourId: string; onClose(): void }) {
  const { t } = useTranslation();
  const publication = usePublication(tourId, useBanner(), onClose);
  const { preview, error, needsTerms } = publication;

  return (
    <Dialog title={t('tours.publication.previewTitle')} onClose={onClose}>
      {preview ? (
        <Stack>
          <PublicationPreview preview={preview} />
          {needsTerms && <TermsNotice />}
          <Button isLoading={publication.isPublishing} onClick={publication.publish}>
            {t(needsTerms ? 'tours.publication.acceptAndPublish' : 'tours.publication.publish')}
          </Button>
        </Stack>
      ) : publication.isTooShort ? (
        <EmptyState
          icon={mdiShieldHomeOutline}
          title={t('tours.publication.tooShort')}
          message={t('errors.too_short_to_publish')}
        />
      ) : error ? (
        <ErrorState
          error={error}
          isRetrying={publication.isFetching}
          onRetry={publication.refetch}
        />
      ) : (
        <SkeletonList rowCount={2} rowHeight={180} />
      )}
    </Dialog>
  );
}

function PublicationPreview({ preview }: { preview: Tour }) {
  const { t } = useTranslation();
  const { notice, wholeLine } = useTrimComparison(preview);
  const { bounds, content } = useTourMapContent(preview, wholeLine);

  return (
    <>
      <DetailFigure>
        <MapView
          accessibilityLabel={t('tours.detail.map')}
          initialBounds={bounds}
          content={content}
          isInteractive={false}
        />
      </DetailFigure>
      <Notice tone="info" icon={mdiShieldHomeOutline}>
        {notice}
      </Notice>
      <TourSummary heading="h3" tour={{ ...preview, kind: 'community', isOwn: false }} />
      <Text size="label" isMuted>
        {t('tours.publication.textNotice')}
      </Text>
    </>
  );
}

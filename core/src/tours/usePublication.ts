import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/apiError';
import { type Tour, usePreviewPublicationQuery, usePublishTourMutation } from '../api/generated';
import { useFormatters } from '../format/useFormatters';
import type { Banners } from '../hooks/banner';
import { usePublicPost } from './usePublicPost';
import { useTour } from './useTour';

/** Loads the tour as others will get it, and publishes it. */
export function usePublication(tourId: string, banners: Banners, onPublished: () => void) {
  const { t } = useTranslation();
  const { data: preview, error, isFetching, refetch } = usePreviewPublicationQuery(tourId);
  const { needsTerms, postPublicly } = usePublicPost();
  const [publishTour] = usePublishTourMutation();
  const [isPublishing, setIsPublishing] = useState(false);

  async function publish() {
    setIsPublishing(true);
    const tour = await postPublicly(() => publishTour(tourId).unwrap()).catch(
      banners.showErrorBanner,
    );
    setIsPublishing(false);
    if (tour) {
      onPublished();
      banners.showBanner(t('tours.publication.published'));
    }
  }

  const isTooShort = getErrorCode(error) === 'too_short_to_publish';
  return { preview, error, isFetching, refetch, isTooShort, needsTerms, isPublishing, publish };
}

/** The owner's whole line, and a text that says how much of it `preview` hides. */
export function useTrimComparison(preview: Tour) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { tour = preview } = useTour(preview.id);
  const notice = preview.isTrimmed
    ? t('tours.publication.trimmedNotice', {
        publicDistance: formatDistance(preview.distanceM),
        distance: formatDistance(tour.distanceM),
      })
    : t('tours.publication.wholeNotice');
  return { notice, wholeLine: tour.geometry.coordinates };
}

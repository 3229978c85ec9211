import { mdiMapMarkerOffOutline } from '@mdi/js';
import { selectIsSignedIn } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTour } from '@spokeway/core/tours/useTour';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { DocumentTitle } from '../components/common/Page';
import { MapPageSkeleton } from '../components/map/MapPage';
import { TourDetail } from '../components/tours/TourDetail';

export default function TourPage() {
  const { t } = useTranslation();
  const { tourId = '' } = useParams();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { tour, isGone, error, isFetching, refetch } = useTour(tourId);

  if (tour) {
    return <TourDetail key={tour.id} tour={tour} />;
  }
  if (!isGone && !error) {
    return <MapPageSkeleton />;
  }
  return (
    <>
      <DocumentTitle title={t('tours.detail.unavailable')} />
      {isGone ? (
        <EmptyState
          heading="h1"
          icon={mdiMapMarkerOffOutline}
          title={t('tours.detail.unavailable')}
          message={t(
            isSignedIn ? 'tours.detail.unavailableMessage' : 'webBrowsing.privateTourMessage',
          )}
        >
          <ButtonLink to={PATHS.tours}>{t('tours.browseTours')}</ButtonLink>
        </EmptyState>
      ) : (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
    </>
  );
}

import { mdiMapMarkerOffOutline } from '@mdi/js';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { useGetPlaceQuery } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { DocumentTitle } from '../components/common/Page';
import { MapPageSkeleton } from '../components/map/MapPage';
import { PlaceDetail } from '../components/places/PlaceDetail';

export default function PlacePage() {
  const { t } = useTranslation();
  const { placeId = '' } = useParams();
  const { currentData: place, error, isFetching, refetch } = useGetPlaceQuery(placeId);
  const isRemoved = getErrorCode(error) === 'place_not_found';

  if (place && !isRemoved) {
    return <PlaceDetail key={place.id} place={place} />;
  }
  if (!error) {
    return <MapPageSkeleton />;
  }
  return (
    <>
      <DocumentTitle title={t('webBrowsing.placeUnavailable')} />
      {isRemoved ? (
        <EmptyState
          heading="h1"
          icon={mdiMapMarkerOffOutline}
          title={t('webBrowsing.placeUnavailable')}
          message={t('errors.place_not_found')}
        >
          <ButtonLink to={PATHS.places}>{t('webBrowsing.browsePlaces')}</ButtonLink>
        </EmptyState>
      ) : (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      )}
    </>
  );
}

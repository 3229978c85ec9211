import { useTour } from '@spokeway/core/tours/useTour';
import { useParams } from 'react-router';

import { getTourPath } from '../app/links';
import { ErrorState } from '../components/common/ErrorState';
import { PrintView } from '../print/PrintView';
import { LoadingPage } from './LoadingPage';
import { NotFoundPage } from './NotFoundPage';

export default function PrintTourPage() {
  const { tourId = '' } = useParams();
  const { tour, isGone, error, isFetching, refetch } = useTour(tourId);

  if (tour) {
    const backTo = getTourPath(tourId);
    return <PrintView key={tour.version} title={tour.title} route={tour} backTo={backTo} />;
  }
  if (isGone) {
    return <NotFoundPage />;
  }
  return error ? (
    <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
  ) : (
    <LoadingPage />
  );
}

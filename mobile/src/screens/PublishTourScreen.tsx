import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getErrorCode } from '@spokeway/core/api/apiError';
import {
  type Tour,
  usePreviewPublicationQuery,
  usePublishTourMutation,
} from '@spokeway/core/api/generated';
import { RADII } from '@spokeway/core/design/dimensions';
import { usePublicPost } from '@spokeway/core/tours/usePublicPost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { Text } from '../components/common/Text';
import { TermsNotice } from '../components/tours/TermsNotice';
import { TourMap } from '../components/tours/TourMap';
import { TourSummary } from '../components/tours/TourSummary';
import { useBanner } from '../hooks/useBanner';
import type { RootStackParamList } from '../navigation/paramLists';

const MAP_HEIGHT = 240;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Shows the owner the tour as others will get it, and publishes it. */
export function PublishTourScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'PublishTour'>) {
  const { t } = useTranslation();
  const { tourId } = route.params;
  const { showBanner, showErrorBanner } = useBanner();
  const { data: preview, error, isFetching, refetch } = usePreviewPublicationQuery(tourId);
  const { needsTerms, postPublicly } = usePublicPost();
  const [publishTour] = usePublishTourMutation();
  const [isPublishing, setIsPublishing] = useState(false);

  async function publish() {
    setIsPublishing(true);
    const tour = await postPublicly(() => publishTour(tourId).unwrap()).catch(showErrorBanner);
    setIsPublishing(false);
    if (tour) {
      navigation.goBack();
      showBanner(t('tours.publication.published'));
    }
  }

  const publishButton = preview && (
    <Button
      label={t(needsTerms ? 'tours.publication.acceptAndPublish' : 'tours.publication.publish')}
      isLoading={isPublishing}
      onPress={publish}
      style={styles.button}
    />
  );

  return (
    <Screen title={t('tours.publication.previewTitle')} actions={publishButton}>
      {preview ? (
        <PublicationPreview tour={preview} needsTerms={needsTerms} />
      ) : getErrorCode(error) === 'too_short_to_publish' ? (
        <EmptyState
          icon="shield-home-outline"
          title={t('tours.publication.tooShort')}
          message={t('errors.too_short_to_publish')}
        />
      ) : error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <Skeleton height={MAP_HEIGHT} borderRadius={RADII.lg} />
      )}
    </Screen>
  );
}

function PublicationPreview({ tour, needsTerms }: { tour: Tour; needsTerms: boolean }) {
  const { t } = useTranslation();
  const notice = tour.isTrimmed ? 'trimmedNotice' : 'wholeNotice';
  return (
    <>
      {needsTerms && <TermsNotice />}
      <Card style={styles.map}>
        <TourMap route={tour} insets={NO_INSETS} isInteractive={false} />
      </Card>
      <Notice tone="info" icon="shield-home-outline" message={t(`tours.publication.${notice}`)} />
      <TourSummary tour={{ ...tour, kind: 'community', isOwn: false }} />
      <Text variant="label" color="textSecondary">
        {t('tours.publication.textNotice')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, map: { height: MAP_HEIGHT } });

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { usePreviewPublicationQuery, usePublishTourMutation } from '@spokeway/core/api/generated';
import { RADII } from '@spokeway/core/design/dimensions';
import { usePublicPost } from '@spokeway/core/tours/usePublicPost';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { PREVIEW_MAP_HEIGHT, PublicationPreview } from '../components/tours/PublicationPreview';
import { TermsNotice } from '../components/tours/TermsNotice';
import { useBanner } from '../hooks/useBanner';
import type { RootStackParamList } from '../navigation/paramLists';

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
        <>
          {needsTerms && <TermsNotice />}
          <PublicationPreview preview={preview} />
        </>
      ) : getErrorCode(error) === 'too_short_to_publish' ? (
        <EmptyState
          icon="shield-home-outline"
          title={t('tours.publication.tooShort')}
          message={t('errors.too_short_to_publish')}
        />
      ) : error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <Skeleton height={PREVIEW_MAP_HEIGHT} borderRadius={RADII.lg} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

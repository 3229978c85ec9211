import { usePublication } from '@spokeway/core/tours/usePublication';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { PublicationPreview, PublicationSkeleton } from '../components/tours/PublicationPreview';
import { TermsNotice } from '../components/tours/TermsNotice';
import { useBanner } from '../hooks/useBanner';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { RootStackParamList } from '../navigation/paramLists';

/** Shows the owner the tour as others will get it, and publishes it. */
export function PublishTourScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'PublishTour'>) {
  const { t } = useTranslation();
  const { tourId } = route.params;
  const closeScreen = useCloseScreen();
  const { preview, error, isFetching, refetch, isTooShort, needsTerms, isPublishing, publish } =
    usePublication(tourId, useBanner(), closeScreen);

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
      ) : isTooShort ? (
        <EmptyState
          icon="shield-home-outline"
          title={t('tours.publication.tooShort')}
          message={t('errors.too_short_to_publish')}
        >
          <Button label={t('common.back')} onPress={closeScreen} />
        </EmptyState>
      ) : error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <PublicationSkeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });

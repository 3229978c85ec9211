import { useNavigation } from '@react-navigation/native';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useRecentExperiences } from '@spokeway/core/tours/useExperiences';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SkeletonList } from '../common/SkeletonList';
import { Text } from '../common/Text';
import { ExperienceButton } from './ExperienceButton';
import { ExperienceCard } from './ExperienceCard';
import { useExperienceMenu } from './useExperienceMenu';

export function ExperienceSection({ tourId }: { tourId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { experiences, hasMore, error, refetch } = useRecentExperiences(tourId);
  const { openMenu, menu } = useExperienceMenu();

  // The device's copy of a private tour stays open after the session has expired.
  if (getErrorCode(error) === 'tour_not_found') {
    return null;
  }

  const failure = isOnline ? (
    <Notice
      message={getErrorText(t, error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : (
    <Text color="textSecondary">{t('tours.experiences.offline')}</Text>
  );

  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {t('tours.experiences.title')}
      </Text>
      {!experiences && (error ? failure : <SkeletonList rowCount={1} />)}
      {experiences?.length === 0 && (
        <Text color="textSecondary">{t('tours.experiences.emptyMessage')}</Text>
      )}
      {experiences?.map(experience => (
        <ExperienceCard key={experience.id} experience={experience} onOpenMenu={openMenu} />
      ))}
      {hasMore && (
        <Button
          variant="text"
          label={t('tours.experiences.showAll')}
          onPress={() => navigation.navigate('TourExperiences', { tourId })}
        />
      )}
      {experiences && <ExperienceButton tourId={tourId} />}
      {menu}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

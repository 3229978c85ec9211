import { useGetClientConfigQuery, useGetRegionQuery } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DataCredits } from '../components/about/DataCredits';
import { LicenseSection } from '../components/about/LicenseSection';
import { OperatorSection } from '../components/about/OperatorSection';
import { Notice } from '../components/common/Notice';
import { RouteIllustration } from '../components/common/RouteIllustration';
import { Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { Text } from '../components/common/Text';
import type { Theme } from '../theme/theme';
import { useThemedStyles } from '../theme/useThemedStyles';

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const config = useGetClientConfigQuery();
  const region = useGetRegionQuery();
  const failedQueries = [config, region].filter(query => query.error && !query.data);

  return (
    <Screen title={t('about.title')}>
      <View style={styles.intro}>
        <RouteIllustration size={64} />
        <View style={styles.introTexts}>
          <Text variant="subheading">{t('about.tagline')}</Text>
          {region.data && (
            <Text variant="label" color="textSecondary">
              {t('about.region', { name: region.data.name })}
            </Text>
          )}
        </View>
      </View>
      {failedQueries.length > 0 && (
        <Notice
          message={getErrorText(t, config.error ?? region.error)}
          action={{
            label: t('common.retry'),
            onPress: () => failedQueries.forEach(query => query.refetch()),
          }}
        />
      )}
      {config.isLoading && <Skeleton height={160} borderRadius={RADII.lg} />}
      {config.data && <OperatorSection config={config.data} />}
      <DataCredits region={region.data} />
      <LicenseSection />
    </Screen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    intro: {
      alignItems: 'center',
      backgroundColor: colors.accentContainer,
      borderRadius: RADII.lg,
      flexDirection: 'row',
      gap: SPACING.lg,
      padding: SPACING.lg,
    },
    introTexts: { flex: 1, gap: SPACING.xs },
  });

import { useSocialSignIn } from '@spokeway/core/account/socialLogin';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import { type Theme, useTheme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { BUTTON_HEIGHT } from '../common/Button';
import { Text } from '../common/Text';

/** Renders nothing unless a provider is available. */
export function SocialLoginButtons() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { colors, colorScheme } = useTheme();
  const { socialLogin, SocialLoginButton } = usePlatform();
  const { providers, pendingProvider, signIn } = useSocialSignIn(socialLogin, useBanner());

  if (providers.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="label" color="textSecondary">
          {t('account.or')}
        </Text>
        <View style={styles.line} />
      </View>
      {pendingProvider === null ? (
        providers.map(provider => (
          <SocialLoginButton
            key={provider}
            provider={provider}
            colorScheme={colorScheme}
            onPress={() => signIn(provider)}
          />
        ))
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: SPACING.md },
    separator: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    spinner: { height: BUTTON_HEIGHT },
    line: { backgroundColor: colors.divider, flex: 1, height: 1 },
  });

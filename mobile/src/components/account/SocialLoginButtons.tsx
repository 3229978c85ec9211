import { useSocialSignIn } from '@spokeway/core/account/socialLogin';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Renders nothing unless a provider is available. */
export function SocialLoginButtons() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { socialLogin } = usePlatform();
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
      {providers.map(provider => (
        <Button
          key={provider}
          variant="outlined"
          icon={provider}
          label={t('account.continueWith', { provider: t(`account.providers.${provider}`) })}
          isLoading={pendingProvider === provider}
          isDisabled={pendingProvider !== null}
          onPress={() => signIn(provider)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: SPACING.md },
    separator: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    line: { backgroundColor: colors.divider, flex: 1, height: 1 },
  });

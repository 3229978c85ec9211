import { useNavigation } from '@react-navigation/native';
import { selectCachedUser } from '@spokeway/core/account/accountSlice';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { SocialLoginButtons } from './SocialLoginButtons';
import { WelcomeIllustration } from './WelcomeIllustration';

/** The ways to sign in, for the signed-out Profile. */
export function WelcomeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAppSelector(selectCachedUser)?.displayName;

  return (
    <Card>
      <WelcomeIllustration />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="heading" role="heading">
            {name ? t('account.welcomeBack', { name }) : t('account.welcomeTitle')}
          </Text>
          <Text color="textSecondary">
            {t(name ? 'account.sessionExpired' : 'account.reasons.default')}
          </Text>
        </View>
        <View style={styles.buttons}>
          <Button
            label={t('account.signIn')}
            onPress={() => navigation.navigate('Auth', { screen: 'SignIn' })}
            style={styles.button}
          />
          <Button
            variant="tonal"
            label={t('account.register')}
            onPress={() => navigation.navigate('Auth', { screen: 'Register' })}
            style={styles.button}
          />
        </View>
        <SocialLoginButtons />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  texts: { gap: SPACING.xs, marginBottom: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useSignInForm } from '@spokeway/core/account/accountForms';
import { selectCachedUser, selectSignInReason } from '@spokeway/core/account/accountSlice';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountField } from '../components/account/AccountField';
import { SocialLoginButtons } from '../components/account/SocialLoginButtons';
import { SubmitButton } from '../components/account/SubmitButton';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import type { AuthParamList } from '../navigation/paramLists';

export function SignInScreen({ navigation }: NativeStackScreenProps<AuthParamList, 'SignIn'>) {
  const { t } = useTranslation();
  const reason = useAppSelector(selectSignInReason) ?? 'default';
  const form = useSignInForm(useAppSelector(selectCachedUser)?.email ?? '');

  function openWithEmail(screenName: 'Register' | 'ForgotPassword') {
    navigation.navigate(screenName, { email: form.getValues('email') });
  }

  return (
    <Screen title={t('account.signIn')}>
      <Text color="textSecondary">{t(`account.reasons.${reason}`)}</Text>
      <AccountField form={form} name="email" nextName="password" />
      <AccountField form={form} name="password" />
      <Button
        variant="text"
        label={t('account.forgotPassword')}
        onPress={() => openWithEmail('ForgotPassword')}
        style={styles.forgotPassword}
      />
      <SubmitButton form={form} label={t('account.signIn')} />
      <View style={styles.registerRow}>
        <Text color="textSecondary">{t('account.noAccount')}</Text>
        <Button
          variant="text"
          label={t('account.register')}
          onPress={() => openWithEmail('Register')}
        />
      </View>
      <SocialLoginButtons />
    </Screen>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.md },
  registerRow: {
    alignItems: 'center',
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACING.sm,
  },
});

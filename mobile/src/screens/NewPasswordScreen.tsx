import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useNewPasswordForm } from '@spokeway/core/account/accountForms';
import { useResendCode } from '@spokeway/core/account/accountHooks';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../components/account/AccountField';
import { SubmitButton } from '../components/account/SubmitButton';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useBanner } from '../hooks/useBanner';
import type { AuthParamList } from '../navigation/paramLists';

export function NewPasswordScreen({ route }: NativeStackScreenProps<AuthParamList, 'NewPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { resendCode, isResending } = useResendCode(email, useBanner());
  const form = useNewPasswordForm(email);

  return (
    <Screen
      title={t('account.codeTitle')}
      actions={<SubmitButton form={form} label={t('account.savePassword')} />}
    >
      <Text color="textSecondary">{t('account.codeIntroduction', { email })}</Text>
      <AccountField form={form} name="code" nextName="newPassword" autoFocus />
      <AccountField form={form} name="newPassword" />
      <Button
        variant="text"
        label={t('account.resendCode')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </Screen>
  );
}

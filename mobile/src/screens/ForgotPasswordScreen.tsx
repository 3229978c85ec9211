import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useResetRequestForm } from '@spokeway/core/account/accountForms';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../components/account/AccountField';
import { SubmitButton } from '../components/account/SubmitButton';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import type { AuthParamList } from '../navigation/paramLists';

type ForgotPasswordScreenProps = NativeStackScreenProps<AuthParamList, 'ForgotPassword'>;

export function ForgotPasswordScreen({ navigation, route }: ForgotPasswordScreenProps) {
  const { t } = useTranslation();
  const form = useResetRequestForm(route.params.email, email =>
    navigation.navigate('NewPassword', { email }),
  );

  return (
    <Screen
      title={t('account.resetTitle')}
      actions={<SubmitButton form={form} label={t('account.sendCode')} />}
    >
      <Text color="textSecondary">{t('account.resetIntroduction')}</Text>
      <AccountField form={form} name="email" autoFocus />
    </Screen>
  );
}

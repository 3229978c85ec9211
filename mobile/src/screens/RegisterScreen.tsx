import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRegisterForm } from '@spokeway/core/account/accountForms';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../components/account/AccountField';
import { LegalLinks } from '../components/account/LegalLinks';
import { SubmitButton } from '../components/account/SubmitButton';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import type { AuthParamList } from '../navigation/paramLists';

export function RegisterScreen({ route }: NativeStackScreenProps<AuthParamList, 'Register'>) {
  const { t } = useTranslation();
  const form = useRegisterForm(route.params?.email);

  return (
    <Screen
      title={t('account.register')}
      actions={<SubmitButton form={form} label={t('account.register')} />}
    >
      <Text color="textSecondary">{t('account.registerIntroduction')}</Text>
      <AccountField form={form} name="displayName" nextName="email" />
      <AccountField form={form} name="email" nextName="newPassword" />
      <AccountField form={form} name="newPassword" label={t('account.fields.password')} />
      <LegalLinks />
    </Screen>
  );
}

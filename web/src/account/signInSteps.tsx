import {
  useNewPasswordForm,
  useRegisterForm,
  useResetRequestForm,
  useSignInForm,
} from '@spokeway/core/account/accountForms';
import type { SignInReason } from '@spokeway/core/account/accountSlice';
import { useResendCode } from '@spokeway/core/account/accountHooks';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../about/LegalLinks';
import { Button } from '../components/common/Button';
import { Form } from '../components/common/Form';
import { Row } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import { useBanner } from '../hooks/useBanner';
import { AccountField, SubmitButton } from './AccountField';
import { SocialLoginButtons } from './SocialLoginButtons';

export type StepName = 'signIn' | 'register' | 'resetRequest' | 'newPassword';

interface StepProps {
  reason: SignInReason;
  email: string;
  openStep(name: StepName, email: string): void;
}

function SignInStep({ reason, email, openStep }: StepProps) {
  const { t } = useTranslation();
  const form = useSignInForm(email);

  return (
    <Form onSubmit={form.submit}>
      <Text isMuted>{t(`account.reasons.${reason}`)}</Text>
      <AccountField form={form} name="email" autoFocus />
      <AccountField form={form} name="password" />
      <SubmitButton form={form} label={t('account.signIn')} />
      <Row justify="space-around" gap="xs">
        <Button variant="text" onClick={() => openStep('resetRequest', form.getValues('email'))}>
          {t('account.forgotPassword')}
        </Button>
        <Button variant="text" onClick={() => openStep('register', form.getValues('email'))}>
          {t('account.register')}
        </Button>
      </Row>
      <SocialLoginButtons />
      <LegalLinks />
    </Form>
  );
}

function RegisterStep({ email, openStep }: StepProps) {
  const { t } = useTranslation();
  const form = useRegisterForm(email);

  return (
    <Form onSubmit={form.submit}>
      <Text isMuted>{t('account.registerIntroduction')}</Text>
      <AccountField form={form} name="displayName" autoFocus />
      <AccountField form={form} name="email" />
      <AccountField form={form} name="newPassword" />
      <SubmitButton form={form} label={t('account.register')} />
      <BackButton onClick={() => openStep('signIn', form.getValues('email'))} />
      <LegalLinks />
    </Form>
  );
}

function ResetRequestStep({ email, openStep }: StepProps) {
  const { t } = useTranslation();
  const form = useResetRequestForm(email, recipient => openStep('newPassword', recipient));

  return (
    <Form onSubmit={form.submit}>
      <Text isMuted>{t('account.resetIntroduction')}</Text>
      <AccountField form={form} name="email" autoFocus />
      <SubmitButton form={form} label={t('account.sendCode')} />
      <BackButton onClick={() => openStep('signIn', form.getValues('email'))} />
    </Form>
  );
}

function NewPasswordStep({ email, openStep }: StepProps) {
  const { t } = useTranslation();
  const form = useNewPasswordForm(email);
  const { resendCode, isResending } = useResendCode(email, useBanner());

  return (
    <Form onSubmit={form.submit}>
      <Text isMuted>{t('account.codeIntroduction', { email })}</Text>
      <AccountField form={form} name="code" autoFocus />
      <AccountField form={form} name="newPassword" />
      <SubmitButton form={form} label={t('account.savePassword')} />
      <Row justify="space-around" gap="xs">
        <BackButton onClick={() => openStep('signIn', email)} />
        <Button variant="text" isLoading={isResending} onClick={resendCode}>
          {t('account.resendCode')}
        </Button>
      </Row>
    </Form>
  );
}

function BackButton({ onClick }: { onClick(): void }) {
  const { t } = useTranslation();
  return (
    <Button variant="text" onClick={onClick}>
      {t('web.backToSignIn')}
    </Button>
  );
}

export const STEPS = {
  signIn: { Step: SignInStep, titleKey: 'account.signIn' },
  register: { Step: RegisterStep, titleKey: 'account.register' },
  resetRequest: { Step: ResetRequestStep, titleKey: 'account.resetTitle' },
  newPassword: { Step: NewPasswordStep, titleKey: 'account.codeTitle' },
} as const;

import { selectCachedUser, type SignInReason } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type StepName, STEPS } from './signInSteps';

/** Signing in, registering and resetting a password, for a dialog or a page. */
export function useSignInFlow(firstStepName: StepName, reason: SignInReason) {
  const { t } = useTranslation();
  const cachedEmail = useAppSelector(selectCachedUser)?.email ?? '';
  const [step, setStep] = useState({ name: firstStepName, email: cachedEmail });
  const { Step, titleKey } = STEPS[step.name];

  return {
    title: t(titleKey),
    form: (
      <Step
        reason={reason}
        email={step.email}
        openStep={(name, email) => setStep({ name, email })}
      />
    ),
  };
}

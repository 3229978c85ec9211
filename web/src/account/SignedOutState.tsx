import { mdiAccountOutline } from '@mdi/js';
import { openSignInPrompt } from '@spokeway/core/account/accountSlice';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';

/** Replaces content that needs an account. */
export function SignedOutState({ title, message }: { title?: string; message?: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <EmptyState
      icon={mdiAccountOutline}
      title={title ?? t('account.welcomeTitle')}
      message={message ?? t('account.reasons.default')}
    >
      <Button onClick={() => dispatch(openSignInPrompt('default'))}>{t('account.signIn')}</Button>
    </EmptyState>
  );
}

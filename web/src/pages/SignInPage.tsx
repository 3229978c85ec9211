import { selectIsSignedIn } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { Navigate, useLocation } from 'react-router';

import { SignInArtwork } from '../account/SignInArtwork';
import type { StepName } from '../account/signInSteps';
import { useSignInFlow } from '../account/useSignInFlow';
import { PATHS } from '../app/paths';
import { Page } from '../components/common/Page';
import styles from './SignInPage.module.css';

const STEPS_BY_PATH: Record<string, StepName> = {
  [PATHS.register]: 'register',
  [PATHS.resetPassword]: 'resetRequest',
};

export default function SignInPage() {
  const firstStepName = STEPS_BY_PATH[useLocation().pathname] ?? 'signIn';
  const { title, form } = useSignInFlow(firstStepName, 'default');

  return useAppSelector(selectIsSignedIn) ? (
    <Navigate to={PATHS.planner} replace />
  ) : (
    <div className={styles.columns}>
      <SignInArtwork />
      <div className={styles.form}>
        <Page title={title} width="form">
          {form}
        </Page>
      </div>
    </div>
  );
}

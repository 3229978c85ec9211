import { useSessionExpiryBanner } from '@spokeway/core/account/accountHooks';
import { selectIsSignedIn, selectSignInReason } from '@spokeway/core/account/accountSlice';
import { useRequestLanguage } from '@spokeway/core/account/useRequestLanguage';
import { useClosureSync } from '@spokeway/core/closures/useRouteClosures';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useSavedToursSync } from '@spokeway/core/tours/useSavedToursSync';
import { lazy, Suspense, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Location, Outlet, ScrollRestoration, useNavigation } from 'react-router';

import { BannerHost } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { useBanner } from '../hooks/useBanner';
import styles from './AppLayout.module.css';
import { Header } from './Header';

const AccountSync = lazy(() => import('./AccountSync'));
const SignInDialog = lazy(() => import('../account/SignInDialog'));

/** Every page that the browser loads anew has the key "default", but not the same position. */
function getScrollKey({ key, pathname }: Location): string {
  return key === 'default' ? pathname : key;
}

export function AppLayout() {
  const { t } = useTranslation();
  const mainRef = useRef<HTMLElement>(null);
  const signInReason = useAppSelector(selectSignInReason);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isNavigating = useNavigation().state !== 'idle';
  useRequestLanguage();
  useSavedToursSync();
  useClosureSync();
  useSessionExpiryBanner(useBanner());

  return (
    <div className={styles.app}>
      <Header isNavigating={isNavigating}>
        {/* A link to an anchor would overwrite the plan in the URL fragment. */}
        <Button className={styles.skipButton} onClick={() => mainRef.current?.focus()}>
          {t('web.skipToContent')}
        </Button>
      </Header>
      <main ref={mainRef} tabIndex={-1} className={styles.main}>
        <Outlet />
      </main>
      <Suspense>{signInReason && <SignInDialog reason={signInReason} />}</Suspense>
      <Suspense>{isSignedIn && <AccountSync />}</Suspense>
      <BannerHost />
      <ScrollRestoration getKey={getScrollKey} />
    </div>
  );
}

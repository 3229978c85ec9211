import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/common/Screen';

// The app does not evaluate the licence texts until this screen opens.
const LicenseList = lazy(() => import('../components/about/LicenseList'));

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licenses')} isScrollable={false}>
      <Suspense>
        <LicenseList />
      </Suspense>
    </Screen>
  );
}

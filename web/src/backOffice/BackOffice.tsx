import { mdiLockOutline } from '@mdi/js';
import { selectCachedUser } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { Navigate, type RouteObject, useRoutes } from 'react-router';

import { SignedOutState } from '../account/SignedOutState';
import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Page } from '../components/common/Page';
import { NotFoundPage } from '../pages/NotFoundPage';
import { ClosurePage } from './closures/ClosurePage';
import { ClosuresPage } from './closures/ClosuresPage';
import { SectionTabs } from './components/SectionTabs';
import { NodePage } from './nodes/NodePage';
import { NodesPage } from './nodes/NodesPage';
import { getSectionPath } from './paths';
import { ReportsPage } from './reports/ReportsPage';
import { SightPage } from './sights/SightPage';
import { SightsPage } from './sights/SightsPage';
import { TourPage } from './tours/TourPage';
import { ToursPage } from './tours/ToursPage';
import { useBackOfficeTexts } from './useBackOfficeTexts';

const ROUTES: RouteObject[] = [
  { index: true, element: <Navigate replace to={getSectionPath('tours')} /> },
  { path: 'tours', element: <ToursPage /> },
  { path: 'tours/:itemId', element: <TourPage /> },
  { path: 'sights', element: <SightsPage /> },
  { path: 'sights/:itemId', element: <SightPage /> },
  { path: 'nodes', element: <NodesPage /> },
  { path: 'nodes/:itemId', element: <NodePage /> },
  { path: 'closures', element: <ClosuresPage /> },
  { path: 'closures/:itemId', element: <ClosurePage /> },
  { path: 'reports', element: <ReportsPage /> },
  { path: '*', element: <NotFoundPage /> },
];

/** The server enforces the role. This check only spares other users a page of errors. */
export default function BackOffice() {
  useBackOfficeTexts();
  const { t } = useTranslation();
  // An open form keeps its input while the editor signs in again after an expired session.
  const user = useAppSelector(selectCachedUser);
  const page = useRoutes(ROUTES);

  if (user?.role === 'editor') {
    return (
      <>
        <SectionTabs />
        {page}
      </>
    );
  }
  const title = t('backOffice.editorsOnly');
  return (
    <Page title={t('web.backOffice')}>
      {user ? (
        <EmptyState icon={mdiLockOutline} title={title} message={t('backOffice.riderMessage')}>
          <ButtonLink to={PATHS.planner}>{t('web.openPlanner')}</ButtonLink>
        </EmptyState>
      ) : (
        <SignedOutState title={title} message={t('backOffice.signInMessage')} />
      )}
    </Page>
  );
}

import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';

import { CrashPage } from '../pages/CrashPage';
import { LoadingPage } from '../pages/LoadingPage';
import { NotFoundPage } from '../pages/NotFoundPage';
import { PlannerPage } from '../pages/PlannerPage';
import { AppLayout } from './AppLayout';
import { PATHS } from './paths';

type ModuleLoader = () => Promise<{ default: ComponentType }>;

/** A route's component is the default export of its module, which loads on the first visit. */
function createLazyRoute(loadModule: ModuleLoader) {
  return { lazy: async () => ({ Component: (await loadModule()).default }) };
}

function definePage(path: string, loadModule: ModuleLoader): RouteObject {
  return { path, ...createLazyRoute(loadModule) };
}

/** Starts before the stored state and the texts have loaded. The render reports a failure. */
function preloadPlannerMap(): void {
  import('../planner/PlannerMap').catch(() => {});
}

const pagesWithFooter: RouteObject[] = [
  definePage(PATHS.discover, () => import('../pages/DiscoverPage')),
  definePage(PATHS.tours, () => import('../pages/ToursPage')),
  definePage(PATHS.myTours, () => import('../pages/MyToursPage')),
  definePage(PATHS.account, () => import('../pages/AccountPage')),
  definePage(PATHS.deleteAccount, () => import('../pages/DeleteAccountPage')),
  definePage(PATHS.about, () => import('../pages/AboutPage')),
  definePage(PATHS.licenses, () => import('../pages/LicensesPage')),
];

const pages: RouteObject[] = [
  // The start page is part of the entry script.
  { path: PATHS.planner, Component: PlannerPage, loader: preloadPlannerMap },
  definePage(PATHS.print, () => import('../pages/PrintPlanPage')),
  definePage(PATHS.printTour, () => import('../pages/PrintTourPage')),
  definePage(PATHS.tour, () => import('../pages/TourPage')),
  definePage(PATHS.places, () => import('../pages/PlacesPage')),
  definePage(PATHS.place, () => import('../pages/PlacePage')),
  definePage(PATHS.signIn, () => import('../pages/SignInPage')),
  definePage(PATHS.register, () => import('../pages/SignInPage')),
  definePage(PATHS.resetPassword, () => import('../pages/SignInPage')),
  definePage(`${PATHS.backOffice}/*`, () => import('../backOffice/BackOffice')),
  { ...createLazyRoute(() => import('../about/FooterLayout')), children: pagesWithFooter },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    Component: AppLayout,
    ErrorBoundary: CrashPage,
    // The inner boundary keeps the header when a page fails.
    children: [{ ErrorBoundary: CrashPage, HydrateFallback: LoadingPage, children: pages }],
  },
];

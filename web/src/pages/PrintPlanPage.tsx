import { mdiPrinterOutline } from '@mdi/js';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  selectRequestKey,
  selectRouteFailure,
  selectRouteStatus,
} from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { getDraftTitle, selectPlanDraft } from '@spokeway/core/tours/planDraft';
import { useTranslation } from 'react-i18next';

import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { DocumentTitle, Page } from '../components/common/Page';
import { RouteFailureNotice } from '../planner/RouteFailureNotice';
import { usePlanInUrl } from '../planner/usePlanInUrl';
import { PrintView } from '../print/PrintView';
import { LoadingPage } from './LoadingPage';

export default function PrintPlanPage() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const draft = useAppSelector(selectPlanDraft);
  const requestKey = useAppSelector(selectRequestKey);
  const failure = useAppSelector(selectRouteFailure);
  const isUpdating = useAppSelector(selectRouteStatus) === 'updating';
  usePlanInUrl();

  if (draft) {
    const title = getDraftTitle(t, formatters, draft);
    return <PrintView key={requestKey} title={title} route={draft.route} backTo={PATHS.planner} />;
  }
  if (isUpdating) {
    return <LoadingPage />;
  }
  if (failure) {
    return (
      <Page title={t('web.print.preview')} width="text">
        <RouteFailureNotice failure={failure} />
      </Page>
    );
  }
  return (
    <EmptyState
      heading="h1"
      icon={mdiPrinterOutline}
      title={t('web.print.noRoute')}
      message={t('web.print.noRouteHint')}
    >
      <DocumentTitle title={t('web.print.preview')} />
      <ButtonLink to={PATHS.planner}>{t('web.openPlanner')}</ButtonLink>
    </EmptyState>
  );
}

import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { getDraftTitle, selectPlanDraft } from '@spokeway/core/tours/planDraft';
import { useTranslation } from 'react-i18next';

import { DownloadGpxButton } from './DownloadGpxButton';

/** Downloads the Planner's route. Disabled while that route lags behind the plan. */
export function DownloadPlanButton() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const draft = useAppSelector(selectPlanDraft);
  const routeDownload = draft && {
    title: getDraftTitle(t, formatters, draft),
    route: draft.route,
    routingMode: draft.request.routingMode,
  };
  return <DownloadGpxButton routeDownload={routeDownload} />;
}

import { useTranslation } from 'react-i18next';

import { DocumentTitle } from '../components/common/Page';
import { PlanActions } from '../planner/lazyPlanViews';
import { Planner } from '../planner/Planner';
import { usePlanInUrl } from '../planner/usePlanInUrl';

export function PlannerPage() {
  const { t } = useTranslation();
  const title = t('common.tabs.planner');
  usePlanInUrl();

  return (
    <>
      <DocumentTitle title={title} />
      <Planner header={<h1 className="visually-hidden">{title}</h1>} actions={<PlanActions />} />
    </>
  );
}

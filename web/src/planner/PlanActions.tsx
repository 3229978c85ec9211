import { mdiLinkVariant, mdiPrinterOutline } from '@mdi/js';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { getDraftTitle, selectPlanDraft } from '@spokeway/core/tours/planDraft';
import { useSavePlan } from '@spokeway/core/tours/useSavePlan';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { getTourPath } from '../app/links';
import { PATHS } from '../app/paths';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { downloadGpx } from '../components/route/downloadGpx';
import { useBanner } from '../hooks/useBanner';
import styles from './PlanActions.module.css';
import { encodePlan } from './planFragment';

const SaveTourDialog = lazy(() => import('../components/tours/SaveTourDialog'));

/** A rider's actions for the plan. They wait while its route is not current. */
export function PlanActions() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigate = useNavigate();
  const { showBanner } = useBanner();
  const plan = useAppSelector(selectPlan);
  const draft = useAppSelector(selectPlanDraft);

  function copyLink() {
    navigator.clipboard.writeText(location.href).then(
      () => showBanner(t('web.planner.linkCopied')),
      () => showBanner(t('web.planner.linkNotCopied'), { tone: 'info' }),
    );
  }

  return (
    <>
      <SaveButton />
      <Button
        variant="tonal"
        className={styles.button}
        disabled={!draft}
        onClick={() => draft && downloadGpx(getDraftTitle(t, formatters, draft), draft.route)}
      >
        {t('web.downloadGpx')}
      </Button>
      <IconButton
        variant="tonal"
        icon={mdiLinkVariant}
        label={t('web.planner.copyLink')}
        onClick={copyLink}
      />
      <IconButton
        variant="tonal"
        icon={mdiPrinterOutline}
        label={t('web.print.print')}
        disabled={!draft}
        onClick={() => navigate({ pathname: PATHS.print, hash: encodePlan(plan) })}
      />
    </>
  );
}

function SaveButton() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { canSave, startSaving, formProps } = useSavePlan(tour => navigate(getTourPath(tour.id)));

  return (
    <>
      <Button className={styles.button} disabled={!canSave} onClick={startSaving}>
        {t('common.save')}
      </Button>
      <Suspense>{formProps && <SaveTourDialog {...formProps} />}</Suspense>
    </>
  );
}

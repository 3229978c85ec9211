import { mdiArrowLeft } from '@mdi/js';
import {
  createPlannedSource,
  loadRoute,
  type RouteSource,
} from '@spokeway/core/backOffice/routeSource';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { selectPlanDraft } from '@spokeway/core/tours/planDraft';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { IconButton } from '../../components/common/IconButton';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { DocumentTitle } from '../../components/common/Page';
import { Planner } from '../../planner/Planner';
import styles from '../components/Workspace.module.css';

interface RouteDrawingProps {
  /** Without it, the Planner keeps the plan that it has. */
  initialRoute: RouteSource['route'] | undefined;
  /** Receives null if the route stays as it was, which keeps the line of a GPX file. */
  onFinish(source: RouteSource | null): void;
}

export function RouteDrawing(props: RouteDrawingProps) {
  const { onFinish } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectPlanDraft);
  const [initialRoute] = useState(props.initialRoute);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('backOffice.tours.draw');
  const isChanged = draft?.route.geometry !== initialRoute?.geometry;
  useLayoutEffect(
    () => void (initialRoute && dispatch(loadRoute(initialRoute))),
    [dispatch, initialRoute],
  );

  return (
    <div className={styles.planner}>
      <DocumentTitle title={title} />
      <LeaveGuard hasChanges />
      {isConfirming && (
        <DiscardDialog onConfirm={() => onFinish(null)} onCancel={() => setIsConfirming(false)} />
      )}
      <Planner
        header={
          <div className={styles.heading}>
            <IconButton
              autoFocus
              icon={mdiArrowLeft}
              label={t('common.back')}
              onClick={() => (isChanged ? setIsConfirming(true) : onFinish(null))}
            />
            <h1>{title}</h1>
          </div>
        }
        actions={
          <Button
            disabled={!draft}
            onClick={() => onFinish(draft && isChanged ? createPlannedSource(draft) : null)}
          >
            {t('backOffice.tours.useRoute')}
          </Button>
        }
      />
    </div>
  );
}

import { mdiArrowLeft } from '@mdi/js';
import { createPlannedSource, type RouteSource } from '@spokeway/core/backOffice/routeSource';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { selectPlanDraft } from '@spokeway/core/tours/planDraft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { DiscardDialog } from '../../components/common/DiscardDialog';
import { IconButton } from '../../components/common/IconButton';
import { LeaveGuard } from '../../components/common/LeaveGuard';
import { DocumentTitle } from '../../components/common/Page';
import { Planner } from '../../planner/Planner';
import styles from '../components/Workspace.module.css';
import { DrawingStoreProvider } from './DrawingStoreProvider';

interface RouteDrawingProps {
  /** Without it, the plan starts empty. */
  initialRoute: RouteSource['route'] | undefined;
  /** Receives null if the route stays as it was, which keeps the line of a GPX file. */
  onFinish(source: RouteSource | null): void;
}

export function RouteDrawing(props: RouteDrawingProps) {
  // A refetch of the tour must not count as a change of the drawing.
  const [initialRoute] = useState(props.initialRoute);
  return (
    <DrawingStoreProvider initialRoute={initialRoute}>
      <DrawingPlanner initialRoute={initialRoute} onFinish={props.onFinish} />
    </DrawingStoreProvider>
  );
}

function DrawingPlanner({ initialRoute, onFinish }: RouteDrawingProps) {
  const { t } = useTranslation();
  const draft = useAppSelector(selectPlanDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('backOffice.tours.draw');
  const isChanged = draft?.route.geometry !== initialRoute?.geometry;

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
            className={styles.mainButton}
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

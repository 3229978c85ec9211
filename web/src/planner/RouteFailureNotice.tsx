import { mdiCloudOffOutline } from '@mdi/js';
import { selectPlan } from '@spokeway/core/planner/plannerSelectors';
import { retryRoute, type RouteFailure } from '@spokeway/core/planner/plannerSlice';
import { getFailureText } from '@spokeway/core/planner/plannerTexts';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/common/Notice';
import { Text } from '../components/common/Text';
import { useIsOnline } from '../hooks/useIsOnline';

export function RouteFailureNotice({ failure }: { failure: RouteFailure }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { message, detail, canRetry } = getFailureText(t, useAppSelector(selectPlan), failure);
  const retryAction = { label: t('common.retry'), onPress: () => dispatch(retryRoute()) };

  return (
    <Notice
      tone={isOnline ? 'error' : 'warning'}
      icon={isOnline ? undefined : mdiCloudOffOutline}
      action={canRetry && isOnline ? retryAction : undefined}
    >
      <p>{message}</p>
      <Text size="caption">{isOnline ? detail : t('planner.offline')}</Text>
    </Notice>
  );
}

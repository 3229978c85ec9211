import {
  selectRide,
  selectRideOverview,
  selectRidePlan,
} from '@spokeway/core/guidance/guidanceSelectors';
import type { RootState } from '@spokeway/core/store/createStore';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useTheme } from '../../theme/theme';
import { Notice } from '../common/Notice';

/** The notices about the route as a whole disappear once the rider has covered this distance. */
const START_NOTICE_DISTANCE_M = 500;

function selectNoticeFlags(state: RootState) {
  const { isHeadingToStart, isSignalWeak, record, status } = selectRide(state)!;
  const isNearStart = record.traveledM < START_NOTICE_DISTANCE_M;
  return { isHeadingToStart, isSignalWeak, isActive: status === 'active', isNearStart };
}

export function RideNotices() {
  const { t } = useTranslation();
  const style = { boxShadow: useTheme().floatingStyle.boxShadow };
  const { isHeadingToStart, isSignalWeak, isActive, isNearStart } = useAppSelector(
    selectNoticeFlags,
    shallowEqual,
  );
  const { route, warnings = [] } = useAppSelector(selectRidePlan)!;
  const isRejoining = useAppSelector(state => selectRideOverview(state)?.isRejoining);
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const startTexts = route.maneuvers?.length ? warnings : [...warnings, t('guidance.bareLine')];
  // One at a time, so that they cannot cover the map.
  const startText = startTexts.find(text => !dismissedTexts.includes(text));

  return (
    <>
      {isSignalWeak && (
        <Notice icon="satellite-variant" message={t('guidance.weakSignal')} style={style} />
      )}
      {isRejoining && isActive && (
        <Notice
          tone={isHeadingToStart ? 'info' : 'warning'}
          icon="directions-fork"
          message={t(`guidance.offRoute.${isHeadingToStart ? 'toStart' : 'onDetour'}`)}
          style={style}
        />
      )}
      {startText && isNearStart && (
        <Notice
          tone={warnings.includes(startText) ? 'warning' : 'info'}
          message={startText}
          onClose={() => setDismissedTexts([...dismissedTexts, startText])}
          style={style}
        />
      )}
    </>
  );
}

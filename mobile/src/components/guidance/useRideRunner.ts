import { useFormatters } from '@spokeway/core/format/useFormatters';
import { processFix, retryReroute } from '@spokeway/core/guidance/guidanceActions';
import {
  selectIsRiding,
  selectRide,
  selectRidePlan,
} from '@spokeway/core/guidance/guidanceSelectors';
import { reportSignalLoss } from '@spokeway/core/guidance/guidanceSlice';
import { getPromptText } from '@spokeway/core/guidance/instructionTexts';
import type { Language } from '@spokeway/core/i18n/languages';
import { useAppDispatch, useAppSelector, useAppStore } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform/PlatformContext';
import { useRidePermission } from './useRidePermission';

const SIGNAL_TIMEOUT_MS = 10_000;

/** Connects a ride to the device. It is mounted above the screens, so that it outlives them. */
export function useRideRunner(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { foregroundService, keepAwake } = usePlatform();
  const isRiding = useAppSelector(selectIsRiding);
  const title = useAppSelector(state => selectRidePlan(state)?.title ?? '');
  const isOnline = useIsOnline();
  const { isGranted, reportDenial } = useRidePermission(isRiding);

  useFixes(isGranted, reportDenial);
  useVoice();
  useEffect(() => (isRiding ? keepAwake.activate() : undefined), [isRiding, keepAwake]);
  useEffect(() => {
    const notification = { title: t('guidance.notification.title'), text: title };
    return isGranted ? foregroundService.start(notification) : undefined;
  }, [foregroundService, isGranted, t, title]);
  useEffect(() => {
    if (isOnline) {
      dispatch(retryReroute());
    }
  }, [dispatch, isOnline]);
}

function useFixes(isEnabled: boolean, onDenied: () => void): void {
  const dispatch = useAppDispatch();
  const { location } = usePlatform();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const reportLoss = () => void dispatch(reportSignalLoss());
    let signalTimeout = setTimeout(reportLoss, SIGNAL_TIMEOUT_MS);
    const stopWatching = location.watchFixes(
      fix => {
        clearTimeout(signalTimeout);
        signalTimeout = setTimeout(reportLoss, SIGNAL_TIMEOUT_MS);
        dispatch(processFix(fix));
      },
      failure => (failure === 'denied' ? onDenied() : reportLoss()),
    );
    return () => {
      clearTimeout(signalTimeout);
      stopWatching();
    };
  }, [dispatch, isEnabled, location, onDenied]);
}

/** Subscribes to the store, since React would skip the prompts of a state that it never renders. */
function useVoice(): void {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const store = useAppStore();
  const { speech } = usePlatform();

  useEffect(() => {
    let handledPrompts = selectRide(store.getState())?.prompts;
    return store.subscribe(() => {
      const state = store.getState();
      const prompts = selectRide(state)?.prompts;
      const isNew = prompts !== handledPrompts;
      handledPrompts = prompts;
      if (isNew && !state.settings.isVoiceMuted) {
        prompts?.forEach(prompt =>
          speech.speak(getPromptText(t, formatters, prompt), i18n.language as Language),
        );
      }
    });
  }, [formatters, i18n, speech, store, t]);
}

import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { BannerOptions, Banners } from '@spokeway/core/hooks/banner';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Notifier } from 'react-native-notifier';

import { Banner } from '../components/common/Banner';

const BANNER_DURATION_MS = 4000;
const ACTION_BANNER_DURATION_MS = 7000;

function showBanner(message: string, { tone = 'success', action }: BannerOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Notifier.showNotification({
    Component: Banner,
    componentProps: { message, tone, actionLabel: action?.label },
    duration: action ? ACTION_BANNER_DURATION_MS : BANNER_DURATION_MS,
    onPress: action?.onPress,
  });
}

/** Reports the result of an action at the top of the screen. */
export function useBanner(): Banners {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showBanner,
      showErrorBanner: (error: unknown) => showBanner(getErrorText(t, error), { tone: 'error' }),
    }),
    [t],
  );
}

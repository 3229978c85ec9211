import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { BannerOptions, Banners } from '@spokeway/core/hooks/banner';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

type Banner = BannerOptions & { message: string };

const listeners = new Set<() => void>();
let currentBanner: Banner | null = null;

function setBanner(banner: Banner | null): void {
  currentBanner = banner;
  listeners.forEach(listener => listener());
}

export function showBanner(message: string, options?: BannerOptions): void {
  setBanner({ message, ...options });
}

export function hideBanner(): void {
  setBanner(null);
}

export function getBanner(): Banner | null {
  return currentBanner;
}

export function subscribeToBanner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Reports the result of an action at the top of the page. */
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

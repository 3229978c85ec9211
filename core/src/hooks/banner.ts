export interface BannerOptions {
  /** Defaults to `success`. */
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress(): void };
}

/** What each client's `useBanner` returns. A shared hook that reports a result takes it. */
export interface Banners {
  showBanner(message: string, options?: BannerOptions): void;
  showErrorBanner(error: unknown): void;
}

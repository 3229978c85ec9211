import type { TFunction } from 'i18next';

import { type ApiError, getErrorCode } from '../api/apiError';

/** The user's text for any thrown value or API error. It never holds the technical message. */
export function getErrorText(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'too_many_requests') {
    const { retryAfterS = 1 } = error as ApiError;
    return t('errors.too_many_requests', { minutes: Math.ceil(retryAfterS / 60) });
  }
  const texts: Record<string, string> = t('errors', { returnObjects: true });
  return code !== undefined && Object.hasOwn(texts, code) ? texts[code]! : t('errors.unknown');
}

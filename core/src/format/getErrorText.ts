import type { TFunction } from 'i18next';

import { getErrorCode } from '../api/apiError';
import { errors } from '../i18n/translations/errors';

function isTranslatedCode(code: string | undefined): code is keyof typeof errors.en {
  return code !== undefined && Object.hasOwn(errors.en, code);
}

/** The user's text for any thrown value or API error. It never holds the technical message. */
export function getErrorText(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  return t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}

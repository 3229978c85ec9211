import { useTranslation } from 'react-i18next';

import type { Language } from '../i18n/languages';
import { createFormatters, type Formatters } from './createFormatters';

const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  de: createFormatters('de'),
};

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return FORMATTERS[i18n.language as Language];
}

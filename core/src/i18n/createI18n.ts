import type { i18n } from 'i18next';

import { initializeI18n, type TranslationTables } from './initializeI18n';
import type { Language } from './languages';
import * as de from './translations/de/allTables';
import * as en from './translations/en/allTables';

const TABLES_BY_LANGUAGE: Record<Language, TranslationTables> = { en, de };

export function createI18n(language: Language): i18n {
  return initializeI18n(language, TABLES_BY_LANGUAGE[language]);
}

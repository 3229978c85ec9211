import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from './languages';
import type * as englishTables from './translations/en/allTables';

export type TranslationTables = typeof englishTables;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: TranslationTables };
  }
}

/** Imports no table itself, so that the web client can load those of one language. */
export function initializeI18n(language: Language, tables: Partial<TranslationTables>): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: language,
    initAsync: false,
    resources: { [language]: { translation: { ...tables } } },
    // React escapes text on output.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

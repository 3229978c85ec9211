import { initializeI18n } from '@spokeway/core/i18n/initializeI18n';
import type { Language } from '@spokeway/core/i18n/languages';
import type { i18n } from 'i18next';

const TABLE_LOADERS = {
  en: () => import('@spokeway/core/i18n/translations/en/webTables'),
  de: () => import('@spokeway/core/i18n/translations/de/webTables'),
};

export async function loadI18n(language: Language): Promise<i18n> {
  return initializeI18n(language, await TABLE_LOADERS[language]());
}

import * as de from '@spokeway/core/i18n/translations/de/backOfficeTables';
import * as en from '@spokeway/core/i18n/translations/en/backOfficeTables';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Adds the tables that only editors need, before the pages beneath the caller render. */
export function useBackOfficeTexts(): void {
  const { i18n } = useTranslation();
  useMemo(
    () =>
      Object.entries({ en, de }).map(([language, tables]) =>
        i18n.addResourceBundle(language, 'translation', { ...tables }),
      ),
    [i18n],
  );
}

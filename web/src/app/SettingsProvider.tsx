import { createI18n } from '@spokeway/core/i18n/createI18n';
import { resolveLanguage } from '@spokeway/core/i18n/resolveLanguage';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

/** Applies the language and theme settings to React and to the document. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const settings = useAppSelector(state => state.settings);
  const language = resolveLanguage(settings.language, navigator.languages);
  const i18n = useMemo(() => createI18n(language), [language]);

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dataset.theme = settings.theme;
  }, [language, settings.theme]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

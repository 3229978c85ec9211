import { resolveLanguage } from '@spokeway/core/i18n/resolveLanguage';
import { useAppSelector } from '@spokeway/core/store/hooks';
import type { i18n as I18n } from 'i18next';
import {
  type PropsWithChildren,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { showBanner } from '../hooks/useBanner';
import { LanguageErrorPage } from '../pages/LanguageErrorPage';
import { loadI18n } from './loadI18n';

/**
 * Applies the language and theme settings to React and to the document. The previous language
 * stays until the texts of the new one have loaded.
 */
export function SettingsProvider({ children }: PropsWithChildren) {
  const settings = useAppSelector(state => state.settings);
  const language = resolveLanguage(settings.language, navigator.languages);
  const [i18n, setI18n] = useState<I18n | null>(null);
  const [hasFirstLoadFailed, setHasFirstLoadFailed] = useState(false);

  const reportFailure = useEffectEvent(() => {
    if (i18n) {
      showBanner(i18n.t('web.languageNotLoaded'), { tone: 'warning' });
    } else {
      setHasFirstLoadFailed(true);
    }
  });

  useEffect(() => {
    let isCurrent = true;
    loadI18n(language).then(
      loadedI18n => {
        if (isCurrent) {
          document.documentElement.lang = language;
          setI18n(loadedI18n);
        }
      },
      () => reportFailure(),
    );
    return () => {
      isCurrent = false;
    };
  }, [language]);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = settings.theme;
  }, [settings.theme]);

  if (!i18n) {
    return hasFirstLoadFailed && <LanguageErrorPage language={language} />;
  }
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

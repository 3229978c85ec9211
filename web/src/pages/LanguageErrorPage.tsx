import { mdiAlertCircleOutline } from '@mdi/js';
import type { Language } from '@spokeway/core/i18n/languages';

import styles from '../app/AppLayout.module.css';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';

const TEXTS: Record<Language, { title: string; message: string; reload: string }> = {
  en: {
    title: 'Spokeway did not load',
    message: 'Check your connection and reload the page.',
    reload: 'Reload',
  },
  de: {
    title: 'Spokeway wurde nicht geladen',
    message: 'Prüfe deine Verbindung und lade die Seite neu.',
    reload: 'Neu laden',
  },
};

/** Shown if no translation table has loaded, so its texts are part of the entry script. */
export function LanguageErrorPage({ language }: { language: Language }) {
  const { title, message, reload } = TEXTS[language];
  return (
    <main lang={language} className={styles.app}>
      <EmptyState heading="h1" icon={mdiAlertCircleOutline} title={title} message={message}>
        <Button onClick={() => location.reload()}>{reload}</Button>
      </EmptyState>
    </main>
  );
}

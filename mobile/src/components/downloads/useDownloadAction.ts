import { getDownloadErrorText } from '@spokeway/core/downloads/downloadError';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';

/** Wraps `action` with a running state, and reports its failure in a banner. */
export function useDownloadAction(action: () => Promise<void>) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const [isRunning, setIsRunning] = useState(false);

  function run() {
    setIsRunning(true);
    action()
      .catch((error: unknown) => showBanner(getDownloadErrorText(t, error), { tone: 'error' }))
      .finally(() => setIsRunning(false));
  }

  return { run, isRunning };
}

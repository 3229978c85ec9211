import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FullScreenState } from '../components/common/FullScreenState';

/** Replaces the navigator after a rendering error. Retrying keeps the store. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  return (
    <FullScreenState>
      <EmptyState icon="bicycle" title={t('common.errorTitle')} message={t('common.crashMessage')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </FullScreenState>
  );
}

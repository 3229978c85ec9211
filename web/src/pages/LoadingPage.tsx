import { useTranslation } from 'react-i18next';

import { Spinner } from '../components/common/Spinner';
import styles from './LoadingPage.module.css';

export function LoadingPage() {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')} className={styles.page}>
      <Spinner />
    </div>
  );
}

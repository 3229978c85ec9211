import { mdiPrinterOutline } from '@mdi/js';
import type { Tour } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { getTourPrintPath } from '../../app/links';
import { useOpenInPlanner } from '../../hooks/useOpenInPlanner';
import { Button, ButtonLink } from '../common/Button';
import { downloadGpx } from '../route/downloadGpx';
import styles from './TourActionBar.module.css';

export function TourActionBar({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const { openTour } = useOpenInPlanner();

  return (
    <>
      <Button
        className={styles.button}
        title={tour.isOwn ? undefined : t('tours.detail.editCopy')}
        onClick={() => openTour(tour)}
      >
        {t('tours.detail.editInPlanner')}
      </Button>
      <Button
        variant="tonal"
        className={styles.button}
        onClick={() => downloadGpx(tour.title, tour)}
      >
        {t('web.downloadGpx')}
      </Button>
      <ButtonLink
        variant="tonal"
        icon={mdiPrinterOutline}
        title={t('web.print.print')}
        className={styles.iconLink}
        to={getTourPrintPath(tour.id)}
      >
        <span className="visually-hidden">{t('web.print.print')}</span>
      </ButtonLink>
    </>
  );
}

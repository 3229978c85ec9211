import {
  mdiBoomGateOutline,
  mdiCastle,
  mdiFlagOutline,
  mdiMapMarkerPath,
  mdiNumeric7CircleOutline,
} from '@mdi/js';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { Icon } from '../../components/common/Icon';
import { getSectionPath, type Section, SECTIONS } from '../paths';
import styles from './SectionTabs.module.css';

export const SECTION_ICONS: Record<Section, string> = {
  tours: mdiMapMarkerPath,
  sights: mdiCastle,
  nodes: mdiNumeric7CircleOutline,
  closures: mdiBoomGateOutline,
  reports: mdiFlagOutline,
};

export function SectionTabs() {
  const { t } = useTranslation();
  const { items: reports = [], hasNextPage } = usePagedList('listReportCases', {});

  return (
    <nav aria-label={t('web.backOffice')} className={styles.tabs}>
      <span className={styles.name}>{t('web.backOffice')}</span>
      {SECTIONS.map(section => (
        <NavLink key={section} to={getSectionPath(section)} className={styles.tab}>
          <Icon path={SECTION_ICONS[section]} />
          <span className={styles.label}>{t(`backOffice.sections.${section}`)}</span>
          {section === 'reports' && reports.length > 0 && (
            <span className={styles.count}>
              {reports.length}
              {hasNextPage && '+'}
            </span>
          )}
        </NavLink>
      ))}
    </nav>
  );
}

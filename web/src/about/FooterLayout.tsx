import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';

import { PATHS } from '../app/paths';
import { LegalLinks } from './LegalLinks';
import styles from './FooterLayout.module.css';

/** The layout route of the pages that scroll. A page with a map fills the window instead. */
export default function FooterLayout() {
  const { t } = useTranslation();
  return (
    <>
      <Outlet />
      <footer className={styles.footer}>
        <p>
          <strong>Spokeway</strong> {t('about.tagline')}
        </p>
        <LegalLinks>
          <Link to={PATHS.about}>{t('about.title')}</Link>
        </LegalLinks>
      </footer>
    </>
  );
}

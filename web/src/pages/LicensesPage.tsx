import { mdiChevronDown } from '@mdi/js';
import { getLicenseText } from '@spokeway/core/about/licenses';
import { useTranslation } from 'react-i18next';

import catalog from '../about/licenses.json';
import { Icon } from '../components/common/Icon';
import { RowContent } from '../components/common/ListRow';
import { Page } from '../components/common/Page';
import styles from './LicensesPage.module.css';

export default function LicensesPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('about.libraries')} subtitle={t('about.librariesHint')} width="text">
      <div>
        {catalog.entries.map((entry, index) => (
          <details key={index} className={styles.entry}>
            <summary>
              <RowContent
                title={entry.name}
                subtitle={[entry.version, entry.license].filter(Boolean).join(' · ')}
              />
              <Icon path={mdiChevronDown} />
            </summary>
            <p lang="en">{getLicenseText(catalog, entry)}</p>
          </details>
        ))}
      </div>
    </Page>
  );
}

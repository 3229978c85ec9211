import { mdiTuneVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { DisplaySettings } from '../account/DisplaySettings';
import { IconButton } from '../components/common/IconButton';
import { Popover } from '../components/common/Popover';
import styles from './Header.module.css';

export function SettingsMenu() {
  const { t } = useTranslation();
  return (
    <Popover
      renderTrigger={props => (
        <IconButton icon={mdiTuneVariant} label={t('account.settings')} {...props} />
      )}
    >
      <div className={styles.settings}>
        <DisplaySettings />
      </div>
    </Popover>
  );
}

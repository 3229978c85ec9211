import { mdiInformationOutline, mdiTuneVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { DisplaySettings } from '../account/DisplaySettings';
import { IconButton } from '../components/common/IconButton';
import { MenuItem, Popover } from '../components/common/Popover';
import styles from './Header.module.css';
import { PATHS } from './paths';

export function SettingsMenu() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <Popover
      renderTrigger={props => (
        <IconButton icon={mdiTuneVariant} label={t('account.settings')} {...props} />
      )}
    >
      <div className={styles.settings}>
        <DisplaySettings />
      </div>
      <MenuItem icon={mdiInformationOutline} onClick={() => navigate(PATHS.about)}>
        {t('about.title')}
      </MenuItem>
    </Popover>
  );
}

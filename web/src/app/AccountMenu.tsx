import { mdiAccountOutline, mdiLogout, mdiMapMarkerPath, mdiPencilRuler } from '@mdi/js';
import { useSignOut } from '@spokeway/core/account/accountHooks';
import type { User } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { IconButton } from '../components/common/IconButton';
import { MenuItem, Popover } from '../components/common/Popover';
import { Text } from '../components/common/Text';
import { useBanner } from '../hooks/useBanner';
import styles from './Header.module.css';
import { PATHS } from './paths';

export function AccountMenu({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const signOut = useSignOut(useBanner());
  const [initial] = user.displayName.toUpperCase();

  return (
    <Popover
      renderTrigger={props => (
        <IconButton label={t('web.accountMenu', { name: user.displayName })} {...props}>
          <span className={styles.avatar}>{initial}</span>
        </IconButton>
      )}
    >
      <div className={styles.identity}>
        <Text isStrong>{user.displayName}</Text>
        <Text size="label" isMuted>
          {user.email}
        </Text>
      </div>
      <MenuItem icon={mdiMapMarkerPath} onClick={() => navigate(PATHS.myTours)}>
        {t('web.myTours')}
      </MenuItem>
      <MenuItem icon={mdiAccountOutline} onClick={() => navigate(PATHS.account)}>
        {t('account.account')}
      </MenuItem>
      {user.role === 'editor' && (
        <MenuItem icon={mdiPencilRuler} onClick={() => navigate(PATHS.backOffice)}>
          {t('web.backOffice')}
        </MenuItem>
      )}
      <MenuItem icon={mdiLogout} onClick={signOut}>
        {t('account.signOut')}
      </MenuItem>
    </Popover>
  );
}

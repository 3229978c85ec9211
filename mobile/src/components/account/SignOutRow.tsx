import { useSignOut } from '@spokeway/core/account/accountHooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ListRow } from '../common/ListRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut(useBanner());

  return <ListRow icon="logout" title={t('account.signOut')} trailing={null} onPress={signOut} />;
}

import { signOut } from '@spokeway/core/account/accountActions';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { ListRow } from '../common/ListRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showBanner, showErrorBanner } = useBanner();

  function handlePress() {
    dispatch(signOut()).then(() => showBanner(t('account.signedOut')), showErrorBanner);
  }

  return (
    <ListRow icon="logout" title={t('account.signOut')} trailing={null} onPress={handlePress} />
  );
}

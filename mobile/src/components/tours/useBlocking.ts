import { api, type BlockedUser } from '@spokeway/core/api/generated';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import type { SheetOption } from '../common/OptionSheet';
import { useSignedInRequest } from './useSignedInRequest';

export function useBlocking() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showBanner } = useBanner();
  const sendRequest = useSignedInRequest('community');

  function unblockUser({ id, displayName: name }: BlockedUser) {
    return sendRequest(
      () => dispatch(api.endpoints.unblockUser.initiate(id)),
      () => showBanner(t('tours.moderation.unblocked', { name })),
    );
  }

  function blockUser(user: BlockedUser, onBlocked?: () => void) {
    const action = { label: t('tours.moderation.undo'), onPress: () => unblockUser(user) };
    return sendRequest(
      () => dispatch(api.endpoints.blockUser.initiate(user.id)),
      () => {
        onBlocked?.();
        showBanner(t('tours.moderation.blocked', { name: user.displayName }), { action });
      },
    );
  }

  function getBlockOption(name: string): SheetOption<'block'> {
    return {
      value: 'block',
      icon: 'account-cancel-outline',
      label: t('tours.moderation.block', { name }),
      description: t('tours.moderation.blockHint'),
      isDestructive: true,
    };
  }

  return { blockUser, unblockUser, getBlockOption };
}

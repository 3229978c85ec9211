import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import type { SheetOption } from '../common/OptionSheet';

export function useBlocking() {
  const { t } = useTranslation();
  const { blockUser, unblockUser } = useTourRequests(useBanner());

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

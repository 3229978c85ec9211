import { mdiAccountCancelOutline, mdiDotsHorizontal } from '@mdi/js';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { MenuItem, Popover } from '../common/Popover';

/** The menu of a tour or an experience. `children` are its items. */
export function ActionMenu({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Popover
      renderTrigger={props => <IconButton icon={mdiDotsHorizontal} label={label} {...props} />}
    >
      {children}
    </Popover>
  );
}

export function BlockMenuItem({ name, onClick }: { name: string; onClick(): void }) {
  const { t } = useTranslation();
  return (
    <MenuItem
      icon={mdiAccountCancelOutline}
      description={t('tours.moderation.blockHint')}
      onClick={onClick}
    >
      {t('tours.moderation.block', { name })}
    </MenuItem>
  );
}

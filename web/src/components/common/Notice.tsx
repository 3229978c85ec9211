import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type { BannerOptions } from '@spokeway/core/hooks/banner';
import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';

import { Button } from './Button';
import { Icon } from './Icon';
import styles from './Notice.module.css';

const TONE_ICONS = {
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

interface NoticeProps extends BannerOptions, PropsWithChildren {
  icon?: string;
}

/** A message inside the layout that stays while its cause lasts. */
export function Notice({ tone = 'warning', icon, action, children }: NoticeProps) {
  return (
    <div role={tone === 'error' ? 'alert' : 'status'} className={clsx(styles.notice, styles[tone])}>
      <Icon path={icon ?? TONE_ICONS[tone]} />
      <div className={styles.message}>{children}</div>
      {action && (
        <Button variant="text" className={styles.action} onClick={action.onPress}>
          {action.label}
        </Button>
      )}
    </div>
  );
}

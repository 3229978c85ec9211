import { mdiArrowLeft } from '@mdi/js';
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { IconButton } from '../../components/common/IconButton';
import { DocumentTitle } from '../../components/common/Page';
import styles from './Workspace.module.css';

interface WorkspaceProps extends PropsWithChildren {
  title: string;
  backPath?: string;
  action?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  map: ReactNode;
}

/** A panel beside a map. Together they fill the window. */
export function Workspace({ title, backPath, action, footer, map, children }: WorkspaceProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();

  return (
    <div className={styles.workspace}>
      <DocumentTitle title={title} />
      <div className={clsx(styles.heading, styles.header)}>
        {backPath && (
          <IconButton
            icon={mdiArrowLeft}
            label={t('common.back')}
            onClick={() => navigate(backPath)}
          />
        )}
        <h1>{title}</h1>
        {action}
      </div>
      <div className={styles.map}>{map}</div>
      <div className={styles.content}>{children}</div>
      {footer && <div className={styles.footer}>{footer}</div>}
    </div>
  );
}

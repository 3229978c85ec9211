import { useGetClientConfigQuery } from '@spokeway/core/api/generated';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './LegalLinks.module.css';
import { listOperatorLinks } from './operatorLinks';

/** The operator's links, after those in `children`. */
export function LegalLinks({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const links = listOperatorLinks(t, useGetClientConfigQuery().data);

  return (
    <div className={styles.links}>
      {children}
      {links.map(({ kind, label, url }) => (
        <a key={kind} href={url} target="_blank" rel="noreferrer">
          {label}
        </a>
      ))}
    </div>
  );
}

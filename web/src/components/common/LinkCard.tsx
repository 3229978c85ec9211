import { clsx } from 'clsx';
import type { HTMLAttributes, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import styles from './LinkCard.module.css';
import { Skeleton } from './Skeleton';

export type CardLayout = 'lead' | 'tile' | 'smallTile' | 'row';

interface LinkCardProps extends HTMLAttributes<HTMLLIElement> {
  to: string;
  title: string;
  overline?: string;
  layout: CardLayout;
  picture: ReactNode;
  /** A button in the card's corner. */
  action?: ReactNode;
}

/** An item of a `CardList`. Its title is a link that extends over the whole card. */
export function LinkCard(props: LinkCardProps) {
  const { to, title, overline, layout, picture, action, children, ...itemProps } = props;
  return (
    <li className={clsx(styles.card, styles[layout])} {...itemProps}>
      <div className={styles.picture}>{picture}</div>
      <div className={styles.texts}>
        {overline && <p className={styles.overline}>{overline}</p>}
        <Link to={to} className={styles.title}>
          <span>{title}</span>
        </Link>
        {children}
      </div>
      {action && <div className={styles.action}>{action}</div>}
    </li>
  );
}

export function CardList({ layout, children }: PropsWithChildren<{ layout: CardLayout }>) {
  return <ul className={clsx(styles.list, styles[`${layout}List`])}>{children}</ul>;
}

export function CardListSkeleton({ layout, count = 6 }: { layout: CardLayout; count?: number }) {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('common.loading')}>
      <CardList layout={layout}>
        {Array.from({ length: count }, (_, index) => (
          <li key={index} className={clsx(styles.placeholder, styles[layout])}>
            <div className={styles.picture} />
            <div className={styles.texts}>
              <Skeleton width="35%" height={12} />
              <Skeleton width="80%" height={20} />
              <Skeleton width="55%" height={14} />
            </div>
          </li>
        ))}
      </CardList>
    </div>
  );
}

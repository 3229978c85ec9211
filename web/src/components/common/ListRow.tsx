import type { ComponentProps, ReactNode } from 'react';

import styles from './ListRow.module.css';

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** A badge beside two lines of text, for a flex container. */
export function RowContent({ title, subtitle, leading }: RowContentProps) {
  return (
    <>
      {leading}
      <span className={styles.texts}>
        <span className={styles.title}>{title}</span>
        {subtitle && <span className={styles.subtitle}>{subtitle}</span>}
      </span>
    </>
  );
}

export function ListRow(props: RowContentProps & ComponentProps<'button'>) {
  const { title, subtitle, leading, ...buttonProps } = props;
  return (
    <button type="button" className={styles.row} {...buttonProps}>
      <RowContent {...{ title, subtitle, leading }} />
    </button>
  );
}

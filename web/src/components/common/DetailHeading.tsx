import type { PropsWithChildren, ReactNode } from 'react';

import styles from './Detail.module.css';
import { Text } from './Text';

interface DetailHeadingProps extends PropsWithChildren {
  overline: string;
  title: string;
  heading?: 'h1' | 'h3';
  actions?: ReactNode;
}

export function DetailHeading(props: DetailHeadingProps) {
  const { overline, title, heading: Heading = 'h1', actions, children } = props;
  return (
    <div className={styles.heading}>
      <div className={styles.headingRow}>
        <Text size="label" isStrong className={styles.overline}>
          {overline}
        </Text>
        {actions}
      </div>
      <Heading>{title}</Heading>
      {children}
    </div>
  );
}

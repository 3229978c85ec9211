import type { PropsWithChildren } from 'react';

import styles from './EmptyState.module.css';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: string;
  title: string;
  message?: string;
  /** `h1` when the state is the whole page. */
  heading?: 'h1' | 'h2';
}

/** `children` are the buttons that say what to do next. */
export function EmptyState(props: EmptyStateProps) {
  const { icon, title, message, heading: Heading = 'h2', children } = props;
  return (
    <div className={styles.state}>
      <div className={styles.circle}>
        <Icon path={icon} size={48} />
      </div>
      <Heading className={styles.title}>{title}</Heading>
      {message && <Text isMuted>{message}</Text>}
      {children && (
        <Row justify="center" className={styles.actions}>
          {children}
        </Row>
      )}
    </div>
  );
}

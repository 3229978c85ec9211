import { clsx } from 'clsx';
import type { HTMLAttributes } from 'react';

import styles from './Text.module.css';

interface TextProps extends HTMLAttributes<HTMLElement> {
  as?: 'p' | 'span';
  size?: 'body' | 'label' | 'caption';
  isStrong?: boolean;
  isMuted?: boolean;
}

export function Text(props: TextProps) {
  const { as: Element = 'p', size = 'body', isStrong, isMuted, className, ...rest } = props;
  return (
    <Element
      className={clsx(styles[size], isStrong && styles.strong, isMuted && styles.muted, className)}
      {...rest}
    />
  );
}

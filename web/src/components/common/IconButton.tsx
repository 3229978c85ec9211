import { clsx } from 'clsx';
import type { ComponentProps } from 'react';

import styles from './Button.module.css';
import { Icon } from './Icon';

interface IconButtonProps extends ComponentProps<'button'> {
  /** An export of `@mdi/js`. Without it, `children` are shown. */
  icon?: string;
  /** The accessible name and the tooltip. */
  label: string;
  /** `floating` is for use on a map. */
  variant?: 'plain' | 'tonal' | 'floating';
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'plain', className, children, ...rest } = props;
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(styles.button, styles.round, styles[variant], className)}
      {...rest}
    >
      {icon ? <Icon path={icon} /> : children}
    </button>
  );
}

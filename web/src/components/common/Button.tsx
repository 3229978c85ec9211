import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';

import styles from './Button.module.css';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface ButtonAppearance {
  variant?: 'filled' | 'tonal' | 'outlined' | 'text' | 'danger';
  /** An export of `@mdi/js`. */
  icon?: string;
  children: ReactNode;
}

type ButtonProps = ButtonAppearance & ComponentProps<'button'> & { isLoading?: boolean };

export function Button(props: ButtonProps) {
  const { variant = 'filled', icon, isLoading, className, children, onClick, ...rest } = props;
  return (
    <button
      type="button"
      className={clsx(styles.button, styles[variant], className)}
      // `disabled` would take the keyboard focus away.
      aria-disabled={isLoading || undefined}
      onClick={isLoading ? event => event.preventDefault() : onClick}
      {...rest}
    >
      {isLoading ? <Spinner /> : icon && <Icon path={icon} />}
      {children}
    </button>
  );
}

export function ButtonLink(props: ButtonAppearance & LinkProps) {
  const { variant = 'filled', icon, className, children, ...rest } = props;
  return (
    <Link className={clsx(styles.button, styles[variant], className)} {...rest}>
      {icon && <Icon path={icon} />}
      {children}
    </Link>
  );
}

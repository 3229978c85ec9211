import type { ComponentProps } from 'react';

import styles from './Chip.module.css';
import { Icon } from './Icon';

interface ChipProps extends ComponentProps<'button'> {
  isSelected: boolean;
  icon?: string;
}

export function Chip({ isSelected, icon, children, ...rest }: ChipProps) {
  return (
    <button type="button" aria-pressed={isSelected} className={styles.chip} {...rest}>
      {icon && <Icon path={icon} size={18} />}
      {children}
    </button>
  );
}

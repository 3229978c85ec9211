import { mdiClose, mdiMagnify } from '@mdi/js';
import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Field.module.css';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps extends Omit<ComponentProps<'input'>, 'onChange'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <div className={clsx(styles.frame, styles.search)}>
      <Icon path={mdiMagnify} size={22} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        autoComplete="off"
        maxLength={MAX_SEARCH_LENGTH}
        className={styles.control}
        value={value}
        onChange={event => onChange(event.target.value)}
        {...inputProps}
      />
      {value && (
        <IconButton
          icon={mdiClose}
          label={t('common.clearSearch')}
          tabIndex={-1}
          // Keeps the focus in the input.
          onMouseDown={event => event.preventDefault()}
          onClick={() => onChange('')}
        />
      )}
    </div>
  );
}

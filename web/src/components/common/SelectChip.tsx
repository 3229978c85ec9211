import { mdiMenuDown } from '@mdi/js';
import { clsx } from 'clsx';

import chipStyles from './Chip.module.css';
import { Icon } from './Icon';
import styles from './SelectChip.module.css';

interface SelectChipProps {
  label: string;
  /** The text of the empty value. */
  placeholder: string;
  options: { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
}

/** A chip that opens the browser's own list of options. */
export function SelectChip({ label, placeholder, options, value, onChange }: SelectChipProps) {
  return (
    <div className={clsx(chipStyles.chip, styles.frame)} data-selected={value !== ''}>
      <span aria-hidden>
        {options.find(option => option.value === value)?.label ?? placeholder}
      </span>
      <Icon path={mdiMenuDown} size={18} />
      <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
        <option value="">{placeholder}</option>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
}

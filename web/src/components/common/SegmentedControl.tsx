import { useId } from 'react';

import styles from './SegmentedControl.module.css';

interface SegmentedControlProps<Value extends string> {
  label: string;
  isLabelVisible?: boolean;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group, so the arrow keys change the selection. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, isLabelVisible, options, value, onChange } = props;
  const name = useId();

  return (
    <fieldset>
      <legend className={isLabelVisible ? styles.legend : 'visually-hidden'}>{label}</legend>
      <div className={styles.track}>
        {options.map(option => (
          <label key={option.value} className={styles.segment} title={option.description}>
            <input
              type="radio"
              name={name}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

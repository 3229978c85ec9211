import type { PropsWithChildren } from 'react';

import { Chip } from './Chip';
import { Row } from './Stack';

interface ChoiceChipsProps<Value> extends PropsWithChildren {
  label: string;
  options: { value: Value | undefined; label: string; icon?: string }[];
  value: Value | undefined;
  /** Receives undefined when the selected chip is pressed again. */
  onChange(value: Value | undefined): void;
}

/** `children` are further chips, which wrap together with the choices. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>) {
  const { label, options, value, onChange, children } = props;
  return (
    <Row role="group" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onClick={() => onChange(option.value === value ? undefined : option.value)}
        >
          {option.label}
        </Chip>
      ))}
      {children}
    </Row>
  );
}

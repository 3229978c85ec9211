import type { PositionField } from '@spokeway/core/backOffice/usePositionField';
import { type ComponentProps, type PropsWithChildren, useEffect, useRef } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextArea, TextField } from '../../components/common/Field';
import { Notice } from '../../components/common/Notice';
import { Stack } from '../../components/common/Stack';
import { Switch } from '../../components/common/Switch';
import { Text } from '../../components/common/Text';

const COORDINATE_DECIMALS = 5;

interface ControlledProps<Fields extends FieldValues, Value> {
  control: Control<Fields>;
  name: FieldPathByValue<Fields, Value>;
  label: string;
}

interface FormTextProps<Fields extends FieldValues>
  extends ControlledProps<Fields, string>, Pick<ComponentProps<'input'>, 'type' | 'inputMode'> {
  hint?: string;
  isMultiline?: boolean;
  validate(value: string, fields: Fields): string | true;
}

export function FormText<Fields extends FieldValues>(props: FormTextProps<Fields>) {
  const { control, name, validate, isMultiline, ...rest } = props;
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const Input = isMultiline ? TextArea : TextField;
  return <Input autoComplete="off" error={fieldState.error?.message} {...field} {...rest} />;
}

export function FormSwitch<Fields extends FieldValues>(props: ControlledProps<Fields, boolean>) {
  const { value, onChange } = useController(props).field;
  return <Switch label={props.label} isOn={value} onChange={onChange} />;
}

interface FieldGroupProps extends PropsWithChildren {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** A labelled value that is not typed, such as one chosen on the map. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps) {
  const errorRef = useRef<HTMLDivElement>(null);
  useEffect(() => void errorRef.current?.scrollIntoView({ block: 'center' }), [error]);

  return (
    <Stack gap="md" role="group" aria-label={label}>
      <Text size="label" isStrong>
        {label}
      </Text>
      {children}
      {error ? (
        <div ref={errorRef}>
          <Notice tone="error">{error}</Notice>
        </div>
      ) : (
        hint && (
          <Text size="label" isMuted>
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function PositionGroup({ field: { value, error } }: { field: PositionField }) {
  const { t } = useTranslation();
  return (
    <FieldGroup
      label={t('backOffice.map.position')}
      hint={t('backOffice.map.positionHint')}
      error={error}
    >
      <Text aria-live="polite">
        {value
          ? [value.lat, value.lon].map(degrees => degrees.toFixed(COORDINATE_DECIMALS)).join(', ')
          : '–'}
      </Text>
    </FieldGroup>
  );
}

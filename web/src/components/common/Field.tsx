import { type ComponentProps, type ReactNode, useId } from 'react';

import styles from './Field.module.css';

interface FieldTexts {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps extends FieldTexts {
  children(controlProps: ControlProps): ReactNode;
}

function Field({ label, hint, error, children }: FieldProps) {
  const id = useId();
  const message = error ?? hint;
  const messageId = message && `${id}-message`;

  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <div className={styles.frame}>
        {children({
          id,
          className: styles.control,
          'aria-invalid': error !== undefined,
          'aria-describedby': messageId,
        })}
      </div>
      {message && (
        <p id={messageId} role={error && 'alert'} className={error ? styles.error : styles.hint}>
          {message}
        </p>
      )}
    </div>
  );
}

type TextFieldProps = FieldTexts & ComponentProps<'input'> & { trailing?: ReactNode };

export function TextField({ label, hint, error, trailing, ...inputProps }: TextFieldProps) {
  return (
    <Field {...{ label, hint, error }}>
      {controlProps => (
        <>
          <input {...controlProps} {...inputProps} />
          {trailing}
        </>
      )}
    </Field>
  );
}

export function TextArea({ label, hint, error, ...rest }: FieldTexts & ComponentProps<'textarea'>) {
  return (
    <Field {...{ label, hint, error }}>
      {controlProps => <textarea rows={4} {...controlProps} {...rest} />}
    </Field>
  );
}

export function Select({ label, hint, error, ...rest }: FieldTexts & ComponentProps<'select'>) {
  return (
    <Field {...{ label, hint, error }}>
      {controlProps => <select {...controlProps} {...rest} />}
    </Field>
  );
}

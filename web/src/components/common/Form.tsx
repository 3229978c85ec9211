import type { PropsWithChildren } from 'react';

import { Stack } from './Stack';

/** A column of fields. Enter submits it, and the browser's own validation is off. */
export function Form({ onSubmit, children }: PropsWithChildren<{ onSubmit(): void }>) {
  return (
    <form
      noValidate
      onSubmit={event => {
        event.preventDefault();
        onSubmit();
      }}
    >
      <Stack>{children}</Stack>
    </form>
  );
}

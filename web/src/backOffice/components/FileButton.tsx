import { type ComponentProps, useRef } from 'react';

import { Button } from '../../components/common/Button';

interface FileButtonProps extends ComponentProps<typeof Button> {
  accept: string;
  onFile(file: File): void;
}

/** Opens the browser's file chooser. */
export function FileButton({ accept, onFile, ...buttonProps }: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button variant="tonal" onClick={() => inputRef.current?.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Otherwise choosing the same file again would fire no event.
          target.value = '';
          if (file) {
            onFile(file);
          }
        }}
      />
    </>
  );
}

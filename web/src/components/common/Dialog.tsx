import { mdiClose } from '@mdi/js';
import { type PropsWithChildren, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './Dialog.module.css';
import { IconButton } from './IconButton';

interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A modal that is open while it is rendered. The element with `data-autofocus` gets the focus. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current!;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    // Closing returns the focus to the element that had it.
    return () => dialog.close();
  }, []);

  function requestClose(event: SyntheticEvent) {
    // A file input's `cancel` event bubbles to here.
    if (event.target === event.currentTarget) {
      event.preventDefault();
      onClose();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={styles.dialog}
      onCancel={requestClose}
      // A browser closes the dialog on a repeated Escape, although `cancel` was prevented.
      onClose={({ currentTarget: dialog }) =>
        !dialog.open && dialog.isConnected && dialog.showModal()
      }
    >
      <div className={styles.header}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon={mdiClose} label={t('common.close')} onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}

import { undoEdit } from '@spokeway/core/planner/plannerSlice';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useEffect, useEffectEvent } from 'react';

/** These handle undo and Escape themselves. */
const TEXT_CONTEXT =
  'dialog, textarea, input:not([type="radio"], [type="checkbox"], :placeholder-shown)';

/** Ctrl+Z or Cmd+Z undoes the last edit. */
export function usePlannerKeys(onEscape: () => void): void {
  const dispatch = useAppDispatch();

  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.target instanceof Element && event.target.closest(TEXT_CONTEXT)) {
      return;
    }
    if (event.key === 'Escape') {
      onEscape();
    } else if (
      event.key.toLowerCase() === 'z' &&
      (event.ctrlKey || event.metaKey) &&
      !event.shiftKey
    ) {
      event.preventDefault();
      dispatch(undoEdit());
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}

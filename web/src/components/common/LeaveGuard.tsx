import { useBeforeUnload, useBlocker } from 'react-router';

import { DiscardDialog } from './DiscardDialog';

/** Asks before a navigation to another page, or a reload, discards a form's changes. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      hasChanges && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(event => hasChanges && event.preventDefault());

  return (
    blocker.state === 'blocked' && (
      <DiscardDialog onConfirm={blocker.proceed} onCancel={blocker.reset} />
    )
  );
}

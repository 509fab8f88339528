import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

function preventUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** While mounted, asks before a navigation or a reload drops a form's input. */
export function UnsavedChangesGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(preventUnload);

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={() => blocker.proceed()} onClose={() => blocker.reset()} />;
}

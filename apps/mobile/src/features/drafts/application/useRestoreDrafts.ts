import { useEffect } from 'react';
import { useIsLocked } from '../../lock/application/useIsLocked';
import { recoverPick } from '../../photos/application/picking';
import { restoreDrafts } from './drafts';

/** After each unlock: brings back the saved drafts, and a photo that Android kept from the app. */
export function useRestoreDrafts(): void {
  const locked = useIsLocked();
  useEffect(() => {
    if (!locked) void restoreDrafts().then(recoverPick);
  }, [locked]);
}

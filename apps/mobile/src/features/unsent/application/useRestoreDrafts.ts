import { useEffect } from 'react';
import { useAppHidden } from '../../lock/application/app-hidden';
import { recoverPick } from '../../photos/application/picking';
import { useFinishRemovals } from '../../photos/application/removals';
import { restoreDrafts } from '../../drafts/application/drafts';

/** After each unlock: brings back the saved drafts and removals, and a photo that Android kept from the app. */
export function useRestoreDrafts(): void {
  const hidden = useAppHidden();
  useFinishRemovals(!hidden);
  useEffect(() => {
    if (!hidden) void restoreDrafts().then(recoverPick);
  }, [hidden]);
}

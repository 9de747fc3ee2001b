import { QueryClient } from '@tanstack/react-query';
import { connectivity } from '../api/connectivity';
import { dropSavedLists } from '../storage/list-cache';
import { onWipe } from '../storage/wipe';

/** With `always`, nothing waits for the network: a paused write would send itself later, unasked. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 5000, refetchOnReconnect: false },
    mutations: { networkMode: 'always', retry: false },
  },
});

onWipe(() => queryClient.clear());

/** Fetches again all that any open screen shows. */
export const refreshEverything = (): Promise<void> => queryClient.invalidateQueries();

/** Drops the bank's answers, and their saved copies too unless the phone is offline and could not replace them. */
export async function forgetAnswers(): Promise<void> {
  if (connectivity.getState().online) await dropSavedLists(() => true);
  queryClient.removeQueries();
}

/** For coming back to a tab, which stays mounted and so would never fetch again by itself. */
export function refreshStale(): void {
  void queryClient.refetchQueries(
    { queryKey: ['cached'], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

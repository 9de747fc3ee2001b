import { QueryClient } from '@tanstack/react-query';

/** With `always`, nothing waits for the network: a paused write would send itself later, unasked. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 5000, refetchOnReconnect: false },
    mutations: { networkMode: 'always', retry: false },
  },
});

/** Fetches again all that any open screen shows. */
export const refreshEverything = (): Promise<void> => queryClient.invalidateQueries();

/** For coming back to a tab, which stays mounted and so would never fetch again by itself. */
export function refreshStale(): void {
  void queryClient.refetchQueries(
    { queryKey: ['cached'], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}

import type { Topic } from '@bank/contract/changes';
import { QueryClient, type Query } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query that names topics is fetched again when the bank reports a change to one. */
    queryMeta: { changesWith?: readonly Topic[] };
  }
}

/** With `always`, nothing waits for the network: a paused write would send itself later, unasked. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 5000, refetchOnReconnect: false },
    mutations: { networkMode: 'always', retry: false },
  },
});

/** Catches up with the bank, and fetches again all that any open screen shows. */
export const refreshEverything = (): Promise<void> => queryClient.invalidateQueries();

/** Also retries those that failed, which would otherwise wait for their topic's next change. */
export function refreshChanged(topics: Topic[]): void {
  const predicate = ({ meta, state }: Query) =>
    meta?.changesWith?.some(
      (topic) => topics.includes(topic) || (state.error && state.fetchStatus === 'idle'),
    ) ?? false;
  // A fetch under way may have been answered before the change.
  void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}

export const refreshStale = (): void => undefined;

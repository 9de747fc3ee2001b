import type { Topic } from '@bank/contract/changes';
import { QueryClient, type Query } from '@tanstack/react-query';

/** `older-rows`: too many rows changed for the feed to name, so it sent only the recent ones. */
export type News = Topic | 'older-rows';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query that names topics is fetched again when the bank reports a change to one. */
    queryMeta: { changesWith?: readonly News[] };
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
export function refreshChanged(topics: News[]): void {
  const predicate = ({ meta, state }: Query) =>
    meta?.changesWith?.some(
      (topic) => topics.includes(topic) || (state.error && state.fetchStatus === 'idle'),
    ) ?? false;
  // A fetch under way may have been answered before the change.
  void queryClient.cancelQueries({ predicate }).then(() => queryClient.invalidateQueries({ predicate }));
}

/** Asks what changed, and fetches again whatever the feed does not report on. */
export const refreshAfterReconnecting = (): void =>
  void queryClient.invalidateQueries(
    { predicate: ({ meta }) => !meta?.changesWith },
    { cancelRefetch: false },
  );

import type { Receipt } from '@bank/contract/wire/receipts';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../../core/query/query-client';
import { userEntry } from '../../../core/storage/user-storage';

/** A phone that has just signed in tells of this much of the past. */
const NEWS_MS = 7 * 86_400_000;

const seenUpTo = userEntry<number>('receiptsSeenUpTo');
const queryKey = ['receiptsSeenUpTo'];

const filedTime = ({ filedAt }: Receipt) => Date.parse(filedAt ?? '');

/** Those that the bank has filed by itself, until the user has seen that. `filed` has the latest first. */
export function useNewlyFiled(filed: Receipt[]) {
  const { data: seen = Infinity } = useQuery({
    queryKey,
    queryFn: async () => (await seenUpTo.read().catch(() => undefined)) ?? Date.now() - NEWS_MS,
    staleTime: 'static',
    gcTime: Infinity,
  });
  const news = filed.filter((receipt) => receipt.filedBy === 'bank' && filedTime(receipt) > seen);
  const dismiss = () => {
    if (!news[0]) return;
    queryClient.setQueryData(queryKey, filedTime(news[0]));
    seenUpTo.write(filedTime(news[0])).catch(() => undefined);
  };
  return { news, dismiss };
}

import type { TagLabel } from '@bank/contract/wire/transactions';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { tagOffers } from '../domain/offers';
import { useTags } from './tags';

/** The bank ranks suggestions once per visit, so they do not move under the user's finger. */
export function useTagOffers(id: string, typed: string, applied: TagLabel[]) {
  const all = useTags().items ?? [];
  const { data, isError } = useQuery({
    queryKey: ['tag-suggestions', id],
    queryFn: ({ signal }) => api.call('GET /transactions/:id/tag-suggestions', { params: { id }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });
  const suggested = data?.items ?? (isError ? [...all].sort((a, b) => b.count - a.count) : []);
  return tagOffers(typed, { suggested, all, applied });
}

import type { List } from '@bank/contract/wire/common';
import type { SubmissionQuery } from '@bank/contract/wire/submissions';
import { useQuery } from '@tanstack/react-query';
import { allPages } from '../../../core/api/all-pages';

export interface RepeatCheck {
  checking: boolean;
  failed: boolean;
  /** When the same thing was last made. */
  madeAt: string | undefined;
}

/** Asks the bank, not the phone, what was made in the last 24 hours: a wipe loses the key of an unsettled request. */
export function useRepeatCheck<Item>(
  name: string,
  list: (query: SubmissionQuery) => Promise<List<Item>>,
  findRepeat: (items: Item[]) => string | undefined,
): RepeatCheck {
  const { data, isError, isFetchedAfterMount } = useQuery({
    queryKey: ['lastDay', name],
    queryFn: () => allPages((page) => list({ ...page, withinHours: 24 })),
    staleTime: 0,
    gcTime: 0,
  });
  return { checking: !isFetchedAfterMount, failed: isError, madeAt: data && findRepeat(data) };
}

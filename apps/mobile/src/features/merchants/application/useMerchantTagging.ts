import { DEFAULT_PAGE_SIZE } from '@bank/contract/limits';
import { merchantKey } from '@bank/contract/merchants';
import { toCents } from '@bank/contract/money';
import type { UntaggedMerchant } from '@bank/contract/wire/merchants';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { haptics } from '../../../core/device/haptics';
import { newId } from '../../../core/ids';
import { useBankStore } from '../../../core/store/store';
import { undoTagging } from '../../tag-rules/application/rules';
import { useAskingTheBank } from '../../transactions/application/recent-matches';

interface Tagging {
  tag: string;
  undoId: string;
  step: 'tagging' | 'tagged' | 'undoing' | 'unconfirmed';
  changed?: number;
}

export type MerchantGroup = UntaggedMerchant & { tagging?: Tagging };

const keyOf = ({ merchant }: MerchantGroup) => merchantKey(merchant);

const largestFirst = (a: MerchantGroup, b: MerchantGroup) =>
  toCents(b.spent) - toCents(a.spent) || (keyOf(a) < keyOf(b) ? -1 : 1);

/** Untagged spending by merchant, for dates that do not change. A tagged merchant keeps its place, with its Undo. */
export function useMerchantTagging(dates: Pick<TransactionFilter, 'from' | 'to'>) {
  const [touched, setTouched] = useState<ReadonlyMap<string, MerchantGroup>>(new Map());
  const feedError = useBankStore(({ error }) => error);
  const { data, error, refetch } = useQuery({
    queryKey: ['untagged-merchants', dates],
    queryFn: ({ signal }) => api.call('GET /merchants/untagged', { query: dates, signal }),
    ...useAskingTheBank(dates),
  });
  const show = (group: MerchantGroup, tagging?: Tagging) =>
    setTouched((held) => new Map(held).set(keyOf(group), { ...group, tagging }));

  async function tag(group: MerchantGroup, name: string): Promise<void> {
    // A retry is the same request, so that Undo still reverses an attempt whose answer was lost.
    const attempt = { tag: name, undoId: group.tagging?.undoId ?? newId() };
    show(group, { ...attempt, step: 'tagging' });
    haptics.tap();
    try {
      const body = { ...dates, ...attempt, merchant: group.merchant };
      const { changed } = await api.call('POST /merchants/tag', { body });
      show(group, { ...attempt, step: 'tagged', changed });
    } catch (failure) {
      const unknown = group.tagging !== undefined || (failure instanceof ApiError && failure.outcomeUnknown);
      show(group, unknown ? { ...attempt, step: 'unconfirmed' } : undefined);
      throw failure;
    }
  }

  async function undo({ tagging, ...group }: MerchantGroup): Promise<void> {
    if (!tagging) return;
    show(group, { ...tagging, step: 'undoing' });
    try {
      await undoTagging(tagging.undoId);
      show(group);
    } catch (failure) {
      show(group, tagging);
      throw failure;
    }
  }

  const listed = new Map<string, MerchantGroup>([
    ...touched,
    ...(data?.items ?? []).map((item) => [keyOf(item), item] as const),
  ]);
  for (const [key, group] of touched) if (group.tagging) listed.set(key, group);
  return {
    groups: data && [...listed.values()].sort(largestFirst),
    hasMore: data?.items.length === DEFAULT_PAGE_SIZE,
    error: error ?? feedError,
    refresh: refetch,
    tag,
    undo,
  };
}

import type { TransferPair, TransferSuggestion } from '@bank/contract/wire/own-transfers';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { updateCachedList, useCachedList, type CachedList } from '../../../core/query/cached-list';
import { writeRow } from '../../../core/store/catch-up';
import { expectRows, useRow } from '../../../core/store/store';

const suggestions: CachedList<TransferSuggestion> = {
  name: 'transfer-suggestions',
  changesWith: ['amounts'],
  fetch: async (signal) => (await api.call('GET /transfer-suggestions', { signal })).items,
};

export const useTransferSuggestions = () => useCachedList(suggestions);

export async function answerSuggestion({ fromId, toId }: TransferPair, isTransfer: boolean): Promise<void> {
  await api.call('PATCH /transfer-suggestions', { body: { fromId, toId, isTransfer } });
  updateCachedList(suggestions, (pairs) => pairs.filter((pair) => pair.fromId !== fromId));
}

export function markTransfer({ id, isTransfer }: { id: string; isTransfer: boolean }) {
  const marked = api.call('PATCH /transactions/:id/transfer', { params: { id }, body: { isTransfer } });
  return writeRow(id, marked, (row) => row);
}

/** A transfer is taken to be fixed, as those made in the app are, until the bank says that it is not. */
export function useTransferSides({ id, isTransfer }: Transaction) {
  const { data } = useQuery({
    queryKey: ['transfer-sides', id],
    queryFn: async ({ signal }) => {
      const keep = expectRows();
      const { isFixed, otherSide } = await api.call('GET /transactions/:id/transfer', {
        params: { id },
        signal,
      });
      if (otherSide) keep([otherSide]);
      return { isFixed, otherId: otherSide?.id };
    },
    meta: { changesWith: ['amounts'] },
  });
  return { isFixed: data?.isFixed ?? isTransfer, otherSide: useRow(data?.otherId ?? '') };
}

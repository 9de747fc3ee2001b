import { useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { hasCode } from '../../../core/api/api-error';
import { refreshEverything } from '../../../core/query/query-client';
import { isRecent } from '../../../core/store/holdings';
import { expectRows, useBankStore, useRow } from '../../../core/store/store';

async function fetchRow(id: string, signal: AbortSignal): Promise<'stored' | 'gone'> {
  const keep = expectRows();
  try {
    keep([await api.call('GET /transactions/:id', { params: { id }, signal })]);
    return 'stored';
  } catch (error) {
    if (hasCode(error, 'not_found')) return 'gone';
    throw error;
  }
}

/** The store's row. The bank is asked only for one that the feed does not keep current. */
export function useTransaction(id: string) {
  const row = useRow(id);
  const asks = useBankStore((held) => held.restored && !(row && isRecent(held, row)));
  const { data, error } = useQuery({
    queryKey: ['transaction', id],
    queryFn: ({ signal }) => fetchRow(id, signal),
    meta: { changesWith: ['transactions'] },
    enabled: asks,
    gcTime: 0,
  });
  const gone = asks && data === 'gone';
  return { row: gone ? undefined : row, gone, error, refresh: refreshEverything };
}

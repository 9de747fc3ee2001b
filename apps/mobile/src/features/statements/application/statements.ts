import type { Statement } from '@bank/contract/wire/statements';
import { useQuery } from '@tanstack/react-query';
import { allPages } from '../../../core/api/all-pages';
import { api } from '../../../core/api/api';
import { useCachedList, type CachedList } from '../../../core/query/cached-list';

const statements: CachedList<Statement> = {
  name: 'statements',
  changesWith: ['statements'],
  fetch: (signal) => allPages(({ cursor }) => api.call('GET /statements', { query: { cursor }, signal })),
};

export const useStatements = () => useCachedList(statements);

/** A statement's PDF, held in memory only while it is open. */
export function useStatementFile(id: string) {
  const { data, error, refetch } = useQuery({
    queryKey: ['statementFile', id],
    queryFn: ({ signal }) => api.call('GET /statements/:id/file', { params: { id }, download: true, signal }),
    // It never changes, so only one that has not loaded is fetched again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
  return { file: data, error, refresh: refetch };
}

import { addDays } from '@bank/contract/days';
import { MAX_PAGE_SIZE } from '@bank/contract/limits';
import type { Movement, MovementEdits } from '@bank/contract/wire/movements';
import { useQuery } from '@tanstack/react-query';
import { allPages } from '../../../core/api/all-pages';
import { api } from '../../../core/api/api';
import { hasCode } from '../../../core/api/api-error';
import { bankToday } from '../../../core/bank-day';
import { updateCachedList, useCachedList, withRow, type CachedList } from '../../../core/query/cached-list';
import { queryClient } from '../../../core/query/query-client';
import { createSubmission } from '../../submissions/application/submission';
import type { MovementDraft } from '../domain/draft';

/** The latest ones, and however long ago they were made, the unfinished ones and last month's. */
const movements: CachedList<Movement> = {
  name: 'movements',
  changesWith: ['movements'],
  fetch: async (signal) => {
    const latest = await api.call('GET /movements', { query: { limit: MAX_PAGE_SIZE }, signal });
    if (latest.nextCursor === null) return latest.items;
    const unfinishedOrSince = addDays(bankToday(), -31);
    const current = await allPages((page) =>
      api.call('GET /movements', { query: { ...page, unfinishedOrSince }, signal }),
    );
    return current.reduce(withRow, latest.items);
  },
};

const unseenFailures: CachedList<Movement> = {
  name: 'failed-movements',
  changesWith: ['movements'],
  fetch: (signal) =>
    allPages((page) =>
      api.call('GET /movements', { query: { ...page, status: 'failed', failureSeen: false }, signal }),
    ),
};

export const useMovements = () => useCachedList(movements);

export const useUnseenFailures = (): Movement[] => useCachedList(unseenFailures).items ?? [];

const movementKey = (id: string) => ['movement', id];

/** Starts from the row that was opened, and follows the bank from there. */
export const useMovement = (opened: Movement): Movement =>
  useQuery({
    queryKey: movementKey(opened.id),
    queryFn: ({ signal }) => api.call('GET /movements/:id', { params: { id: opened.id }, signal }),
    meta: { changesWith: ['movements'] },
    staleTime: 0,
    gcTime: 0,
  }).data ?? opened;

function show(movement: Movement): Movement {
  const queryKey = movementKey(movement.id);
  // A read under way may have been answered before this change.
  void queryClient.cancelQueries({ queryKey }, { revert: false });
  if (queryClient.getQueryState(queryKey)) queryClient.setQueryData(queryKey, movement);
  updateCachedList(movements, (list) =>
    list.some(({ id }) => id === movement.id) ? withRow(list, movement) : [movement, ...list],
  );
  return movement;
}

export const editMovement = async (id: string, body: MovementEdits): Promise<Movement> =>
  show(await api.call('PATCH /movements/:id', { params: { id }, body }));

/** With `endSeries` it succeeds even if this item has been sent, which the result then shows. */
export async function cancelMovement(id: string, endSeries: boolean): Promise<Movement> {
  try {
    return show(await api.call('POST /movements/:id/cancel', { params: { id }, body: { endSeries } }));
  } catch (error) {
    if (!hasCode(error, 'not_cancellable')) throw error;
    // Either it has started meanwhile, or an earlier cancel worked and its answer was lost.
    const movement = show(await api.call('GET /movements/:id', { params: { id } }));
    if (movement.status !== 'cancelled' && !endSeries) throw error;
    return movement;
  }
}

/** If the bank does not hear of it, the notice simply stays. */
export async function markFailureSeen(id: string): Promise<void> {
  const seen = await api.call('POST /movements/:id/seen', { params: { id } }).catch(() => undefined);
  if (seen) updateCachedList(unseenFailures, (list) => list.filter((movement) => movement.id !== id));
}

export const movementSubmission = createSubmission<MovementDraft, Movement>({
  name: 'movement',
  kindOf: ({ kind }) => kind,
  send: ({ key, request: { payee: expectedPayee, ...body } }) =>
    api.call('POST /movements', { body: { ...body, expectedPayee }, idempotencyKey: key }),
  lookUp: async (idempotencyKey) =>
    (await api.call('GET /movements', { query: { idempotencyKey } })).items[0],
  voidKey: (idempotencyKey) => api.call('POST /movements/void-key', { body: { idempotencyKey } }),
  onMade: show,
});

import type { LocationQuery } from '@bank/contract/wire/locations';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { askForPosition, currentPosition } from '../../../core/device/position';
import { queryClient } from '../../../core/query/query-client';
import { placeQuery, positionQuery } from '../domain/search';
import { lastSearch } from '../infrastructure/last-search';

const LAST_SEARCH = ['lastLocationSearch'];

async function fetchNearby(query: LocationQuery, signal: AbortSignal) {
  const search = { ...(await api.call('GET /locations', { query, signal })), savedAt: Date.now() };
  queryClient.setQueryData(LAST_SEARCH, search);
  void lastSearch.write(search);
  return search;
}

const isPlaceRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 422;

/** Locations near the place that was typed, else near the phone, else from the last search. */
export function useNearby() {
  const [place, setPlace] = useState<string>();
  // Read again on each return to the app, since Settings may have changed the permission.
  const position = useQuery({ queryKey: ['position'], queryFn: currentPosition, staleTime: 0, gcTime: 0 });
  const here = place === undefined && position.data?.status === 'found' ? position.data.point : undefined;
  const query = place === undefined ? here && positionQuery(here) : placeQuery(place);
  const answer = useQuery({
    queryKey: ['nearby', query],
    queryFn: query ? ({ signal }) => fetchNearby(query, signal) : skipToken,
  });
  const saved = useQuery({ queryKey: LAST_SEARCH, queryFn: lastSearch.read, staleTime: 'static' });

  const unreachable = answer.error instanceof ApiError && answer.error.kind === 'network';
  const fallsBack = query ? unreachable : !position.isPending;
  const found = answer.data ?? (fallsBack ? saved.data : undefined);
  const refusal = isPlaceRefusal(answer.error) ? answer.error : undefined;
  const suggestions = refusal?.body.suggestions;
  const refresh = () => (query ? answer.refetch() : position.refetch());

  return {
    /** The distances count from `origin`: the phone when `fromHere`, else the searched place or an earlier position. */
    found: found ? { ...found, origin: here ?? found.origin, fromHere: here !== undefined } : undefined,
    /** True when the rows were found earlier, perhaps for another place. */
    fromLastSearch: !answer.data,
    /** True when there is nothing to search near, and so nothing to wait for. */
    idle: !query && !position.isPending && !saved.isPending,
    error: saved.isPending ? null : answer.error,
    /** Why the typed place gave no list of its own. */
    placeError: place !== undefined && !answer.data && (refusal || unreachable) ? answer.error : null,
    suggestions: Array.isArray(suggestions) ? suggestions.map(String) : [],
    /** Smaller places of the name that was typed. */
    namesakes: answer.data?.namesakes ?? [],
    /** Undefined while a typed place is in use. */
    positionStatus: place === undefined ? position.data?.status : undefined,
    refresh,
    search: (typed: string) =>
      typed.trim() === place ? void refresh() : setPlace(typed.trim() || undefined),
    locate: async () => {
      setPlace(undefined);
      await askForPosition();
      await position.refetch();
    },
  };
}

export type NearbyState = ReturnType<typeof useNearby>;

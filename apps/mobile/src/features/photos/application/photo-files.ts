import { base64 } from '@scure/base';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { queryClient } from '../../../core/query/query-client';

export type PhotoSize = 'full' | 'thumb';

const KEEP_IN_MEMORY_MS = { thumb: 10 * 60_000, full: 60_000 };
const JPEG_PREFIX = 'data:image/jpeg;base64,';

/** Photos are shown from memory, so that no plain copy is written to the phone's disk. */
export const toDataUri = (jpeg: Uint8Array): string => JPEG_PREFIX + base64.encode(jpeg);
export const fromDataUri = (uri: string): Uint8Array => base64.decode(uri.slice(JPEG_PREFIX.length));

const photoFile = (id: string, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photoFile', id, size],
    queryFn: async ({ signal }) => {
      const input = { params: { id }, query: { size }, download: true, signal } as const;
      return toDataUri((await api.call('GET /attachments/:id/file', input)).bytes);
    },
    // A photo never changes, so only one that has not loaded is fetched again.
    staleTime: 'static',
    gcTime: KEEP_IN_MEMORY_MS[size],
  });

/** A photo at the bank, as a data URI. It comes through the API client, which renews the token. */
export function usePhotoFile(id: string, size: PhotoSize) {
  const { data, isError, isFetching, refetch } = useQuery(photoFile(id, size));
  return { uri: data, failed: isError && !isFetching, retry: () => void refetch() };
}

export const loadPhotoFile = (id: string): Promise<string> => queryClient.fetchQuery(photoFile(id, 'full'));

/** A photo that was just sent need not be fetched back. */
export function rememberPhotoFile(id: string, uri: string): void {
  for (const size of ['full', 'thumb'] as const) queryClient.setQueryData(photoFile(id, size).queryKey, uri);
}

export const forgetPhotoFile = (id: string): void =>
  queryClient.removeQueries({ queryKey: ['photoFile', id] });

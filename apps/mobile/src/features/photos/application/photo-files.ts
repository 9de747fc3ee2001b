import { base64 } from '@scure/base';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { queryClient } from '../../../core/query/query-client';
import { findDraft, readPicture } from '../../drafts/application/drafts';

type PhotoSize = 'full' | 'thumb';

const KEEP_IN_MEMORY_MS = { thumb: 10 * 60_000, full: 60_000 };
const JPEG_PREFIX = 'data:image/jpeg;base64,';

async function readJpeg(id: string, size: PhotoSize, signal: AbortSignal): Promise<Uint8Array> {
  const unsent = findDraft(id) && (await readPicture(id));
  if (unsent) return unsent;
  const input = { params: { id }, query: { size }, download: true, signal } as const;
  return (await api.call('GET /attachments/:id/file', input)).bytes;
}

/** A data URI, so that no plain copy is written to the phone's disk. */
const photoFile = (id: string, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photoFile', id, size],
    queryFn: async ({ signal }) => JPEG_PREFIX + base64.encode(await readJpeg(id, size, signal)),
    // A photo never changes, so only one that has not loaded is fetched again.
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    gcTime: KEEP_IN_MEMORY_MS[size],
  });

/** A photo from the bank, or from its draft while it is unsent. */
export function usePhotoFile(id: string, size: PhotoSize, enabled = true) {
  const { data, isError, isFetching, refetch } = useQuery({ ...photoFile(id, size), enabled });
  return { uri: data, failed: isError && !isFetching, retry: () => void refetch() };
}

export async function loadPhotoBytes(id: string): Promise<Uint8Array> {
  const uri = await queryClient.fetchQuery(photoFile(id, 'full'));
  return base64.decode(uri.slice(JPEG_PREFIX.length));
}

export const forgetPhotoFile = (id: string): void =>
  queryClient.removeQueries({ queryKey: ['photoFile', id] });

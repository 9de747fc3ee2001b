import { base64 } from '@scure/base';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { queryClient } from '../../../core/query/query-client';
import { findDraft, readPicture } from '../../drafts/application/drafts';
import type { PhotoSize } from '../domain/kept-photo';
import { keepFile, readKeptFile } from '../infrastructure/kept-photos';

const KEEP_IN_MEMORY_MS = { thumb: 10 * 60_000, full: 60_000 };
const OTHER_SIZE = { thumb: 'full', full: 'thumb' } as const;
const JPEG_PREFIX = 'data:image/jpeg;base64,';

/** So that no plain copy is written to the phone's disk. */
const dataUri = (jpeg: Uint8Array) => JPEG_PREFIX + base64.encode(jpeg);

async function readJpeg(id: string, size: PhotoSize, signal: AbortSignal): Promise<Uint8Array> {
  const onPhone = (findDraft(id) && (await readPicture(id))) ?? (await readKeptFile(id, size));
  if (onPhone) return onPhone;
  const input = { params: { id }, query: { size }, download: true, signal } as const;
  const { bytes } = await api.call('GET /attachments/:id/file', input);
  void keepFile(id, size, bytes);
  return bytes;
}

const photoFile = (id: string, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photoFile', id, size],
    queryFn: async ({ signal }) => dataUri(await readJpeg(id, size, signal)),
    // A photo never changes, so only one that has not loaded is fetched again.
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    gcTime: KEEP_IN_MEMORY_MS[size],
  });

/** A photo from its draft, the phone's copy or the bank. `standIn` is its other size, while this one is out of reach. */
export function usePhotoFile(id: string, size: PhotoSize, enabled = true) {
  const online = useOnline();
  const { data, isError, isFetching, refetch } = useQuery({ ...photoFile(id, size), enabled });
  const { data: standIn } = useQuery({
    queryKey: ['photoFile', id, size, 'standIn'],
    queryFn: () => readKeptFile(id, OTHER_SIZE[size]).then((jpeg) => (jpeg ? dataUri(jpeg) : null)),
    enabled: enabled && data === undefined && (isError || !online),
    gcTime: 0,
  });
  return {
    uri: data,
    standIn: standIn ?? undefined,
    failed: isError && !isFetching,
    retry: () => void refetch(),
  };
}

export async function loadPhotoBytes(id: string): Promise<Uint8Array> {
  const uri = await queryClient.fetchQuery(photoFile(id, 'full'));
  return base64.decode(uri.slice(JPEG_PREFIX.length));
}

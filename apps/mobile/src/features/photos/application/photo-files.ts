import type { FileSize } from '@bank/contract/wire/attachments';
import { base64 } from '@scure/base';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '../../../core/api/api';
import { useOnline } from '../../../core/api/connectivity';
import { queryClient } from '../../../core/query/query-client';
import { readPicture } from '../../drafts/application/drafts';
import type { PhotoSize } from '../domain/kept-photo';
import type { PhotoRef } from '../domain/photo-ref';
import { keepFile, readKeptFile } from '../infrastructure/kept-photos';
import { findPhotoDraft } from './uploads';

const KEEP_IN_MEMORY_MS = { thumb: 10 * 60_000, full: 60_000 };
const OTHER_SIZE = { thumb: 'full', full: 'thumb' } as const;
const JPEG_PREFIX = 'data:image/jpeg;base64,';

/** So that no plain copy is written to the phone's disk. */
const dataUri = (jpeg: Uint8Array) => JPEG_PREFIX + base64.encode(jpeg);

async function download({ id, transactionId }: PhotoRef, size: FileSize, signal: AbortSignal) {
  const name = transactionId === null ? 'GET /receipts/:id/file' : 'GET /attachments/:id/file';
  return (await api.call(name, { params: { id }, query: { size }, download: true, signal })).bytes;
}

async function readJpeg(photo: PhotoRef, size: PhotoSize, signal: AbortSignal): Promise<Uint8Array> {
  const { id } = photo;
  const draft = findPhotoDraft(id);
  const unsent = draft && !draft.isPdf ? await readPicture(id) : undefined;
  const onPhone = unsent ?? (await readKeptFile(id, size));
  if (onPhone) return onPhone;
  const bytes = await download(photo, size, signal);
  void keepFile(id, size, bytes);
  return bytes;
}

const photoFile = (photo: PhotoRef, size: PhotoSize) =>
  queryOptions({
    queryKey: ['photoFile', photo.id, size],
    queryFn: async ({ signal }) => dataUri(await readJpeg(photo, size, signal)),
    // A photo never changes, so only one that has not loaded is fetched again.
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    gcTime: KEEP_IN_MEMORY_MS[size],
  });

/** A photo from its draft, the phone's copy or the bank. `standIn` is its other size, while this one is out of reach. */
export function usePhotoFile(photo: PhotoRef, size: PhotoSize, enabled = true) {
  const online = useOnline();
  const { data, isError, isFetching, refetch } = useQuery({ ...photoFile(photo, size), enabled });
  const { data: standIn } = useQuery({
    queryKey: ['photoFile', photo.id, size, 'standIn'],
    queryFn: () => readKeptFile(photo.id, OTHER_SIZE[size]).then((jpeg) => (jpeg ? dataUri(jpeg) : null)),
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

export async function loadPhotoBytes(photo: PhotoRef): Promise<Uint8Array> {
  const uri = await queryClient.fetchQuery(photoFile(photo, 'full'));
  return base64.decode(uri.slice(JPEG_PREFIX.length));
}

/** A PDF as it was added, from its draft or the bank. It is held only while it shows. */
export function usePdfFile(photo: PhotoRef) {
  const { data, error, refetch } = useQuery({
    queryKey: ['photoFile', photo.id, 'original'],
    queryFn: async ({ signal }) =>
      (findPhotoDraft(photo.id) && (await readPicture(photo.id))) ?? download(photo, 'original', signal),
    staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
    gcTime: 0,
  });
  return { bytes: data, error, refresh: refetch };
}

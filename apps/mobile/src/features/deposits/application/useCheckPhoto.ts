import { base64 } from '@scure/base';
import { useRef, useState } from 'react';
import type { PrepareOptions } from '../../../core/device/image-size';
import { importPhoto, preparePhoto } from '../infrastructure/check-photos';

export interface CheckPhoto {
  jpeg: Uint8Array;
  /** For showing it. */
  uri: string;
}

/** Each turn starts from the photo as taken, so that it is not trimmed and compressed again and again. */
type Held = CheckPhoto & { taken: Uint8Array; options: PrepareOptions };

async function hold(taken: Uint8Array, options: PrepareOptions): Promise<Held> {
  const jpeg = await preparePhoto(taken, options);
  return { taken, options, jpeg, uri: `data:image/jpeg;base64,${base64.encode(jpeg)}` };
}

/** One side of a check. It is held in memory only, until the deposit is submitted. */
export function useCheckPhoto() {
  const [photo, setPhoto] = useState<Held>();
  const [status, setStatus] = useState<'busy' | 'failed'>();
  const working = useRef(false);

  const change = (work: () => Promise<Held | undefined>) => {
    if (working.current) return;
    working.current = true;
    setStatus('busy');
    void work()
      .then(setPhoto)
      .then(
        () => setStatus(undefined),
        () => setStatus('failed'),
      )
      .finally(() => (working.current = false));
  };

  return {
    photo: photo as CheckPhoto | undefined,
    busy: status === 'busy',
    failed: status === 'failed',
    /** `source` gives a temporary file, or none if the user backs out. */
    capture: (source: () => Promise<PrepareOptions & { uri?: string }>) =>
      change(async () => {
        const { uri, ...options } = await source();
        return uri === undefined ? undefined : hold(await importPhoto(uri), options);
      }),
    rotate: () =>
      change(async () => {
        if (!photo) return undefined;
        const { taken, options } = photo;
        return hold(taken, { ...options, rotate: ((options.rotate ?? 0) + 90) % 360 });
      }),
    retake: () => change(() => Promise.resolve(undefined)),
  };
}

export type CheckPhotoControls = ReturnType<typeof useCheckPhoto>;

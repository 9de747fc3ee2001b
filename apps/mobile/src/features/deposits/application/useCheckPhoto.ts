import { base64 } from '@scure/base';
import { useRef, useState } from 'react';
import { importPhoto, rotatePhoto } from '../infrastructure/check-photos';

export interface CheckPhoto {
  jpeg: Uint8Array;
  /** For showing it. */
  uri: string;
}

/** Each turn starts from the photo as taken, so that it is not compressed again and again. */
type Held = CheckPhoto & { taken: Uint8Array; degrees: number };

const hold = (taken: Uint8Array, degrees: number, jpeg: Uint8Array): Held => ({
  taken,
  degrees,
  jpeg,
  uri: `data:image/jpeg;base64,${base64.encode(jpeg)}`,
});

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
    /** `source` gives a temporary file, or nothing if the user backs out. */
    capture: (source: () => Promise<string | undefined>) =>
      change(async () => {
        const uri = await source();
        const taken = uri === undefined ? undefined : await importPhoto(uri);
        return taken && hold(taken, 0, taken);
      }),
    rotate: () =>
      change(async () => {
        if (!photo) return undefined;
        const degrees = (photo.degrees + 90) % 360;
        return hold(
          photo.taken,
          degrees,
          degrees === 0 ? photo.taken : await rotatePhoto(photo.taken, degrees),
        );
      }),
    retake: () => change(() => Promise.resolve(undefined)),
  };
}

export type CheckPhotoControls = ReturnType<typeof useCheckPhoto>;

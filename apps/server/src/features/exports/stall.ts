import { pipeline, Transform, type Readable } from 'node:stream';

/** Passes a stream on, and breaks it off once nothing has moved for a while, so that its files are let go. */
export function endingWhenStalled(source: Readable, stallMs: number): Readable {
  const watched = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      timer.refresh();
      done(null, chunk);
    },
  });
  const timer = setTimeout(() => watched.destroy(), stallMs).unref();
  watched.once('close', () => clearTimeout(timer));
  // A failure reaches the reader as an error of `watched`.
  return pipeline(source, watched, () => undefined);
}

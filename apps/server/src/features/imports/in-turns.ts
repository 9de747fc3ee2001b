import { setImmediate as letOthersRun } from 'node:timers/promises';

const TURN_MS = 1;
const CHUNK_LENGTH = 8 * 1024;

/** Shared, so that loops inside or after one another keep to one turn between them. */
let turnEndsAt = 0;

/** A loop that lets other requests run every millisecond. */
export async function inTurns<Item>(items: Iterable<Item>, work: (item: Item) => unknown): Promise<void> {
  for (const item of items) {
    const result = work(item);
    if (result instanceof Promise) await result;
    if (performance.now() < turnEndsAt) continue;
    await letOthersRun();
    turnEndsAt = performance.now() + TURN_MS;
  }
}

/** Bytes or text in pieces, with other requests running between them. */
export async function* inChunks<Chunk>(whole: {
  length: number;
  slice: (from: number, to: number) => Chunk;
}) {
  for (let from = 0; from < whole.length; from += CHUNK_LENGTH) {
    yield whole.slice(from, from + CHUNK_LENGTH);
    await letOthersRun();
  }
}

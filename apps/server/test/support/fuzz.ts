import fc from 'fast-check';
import { expect } from 'vitest';

// Far above what a sound reader needs, and far below what work that grows with the square of a file would.
const MOST_CPU_MS = 4000;
const MOST_HEAP_MB = 300;
const FLOOD_BYTES = Number(process.env.FUZZ_BYTES ?? 300_000);

/** What `read` gives or throws. It fails if that took too much time or memory. */
export async function underCaps(read) {
  const [cpu, heap] = [process.cpuUsage(), process.memoryUsage().heapUsed];
  const outcome = await read().catch((error) => error);
  expect(process.cpuUsage(cpu).user / 1000).toBeLessThan(MOST_CPU_MS);
  expect((process.memoryUsage().heapUsed - heap) / 2 ** 20).toBeLessThan(MOST_HEAP_MB);
  return outcome;
}

const SPLINTERS = [
  ...'",;\t\n\r<>&-(.0\\{\0é😀',
  '&#0;',
  '&#xD800;',
  '9'.repeat(20),
  '1e99',
  '<STMTTRN>',
  '<![CDATA[',
  '',
];

const damage = fc.tuple(
  fc.nat(),
  fc.nat(12),
  fc.oneof(fc.constantFrom(...SPLINTERS), fc.uint8Array({ maxLength: 3 })),
);

/** The bytes of one of `files`, with a few stretches replaced. */
export const damaged = (files) =>
  fc
    .tuple(fc.constantFrom(...files), fc.array(damage, { minLength: 1, maxLength: 5 }))
    .map(([file, damages]) => {
      const bytes = [...Buffer.from(file)];
      for (const [at, length, splinter] of damages)
        bytes.splice(at % bytes.length, length, ...Buffer.from(splinter));
      return Buffer.from(bytes);
    });

export const fuzz = (property, runs) =>
  fc.assert(property, { seed: 13, numRuns: Number(process.env.FUZZ_RUNS ?? runs) });

export const flood = (piece, bytes = FLOOD_BYTES) => piece.repeat(bytes / piece.length);

export const cellOf = (piece) => flood(piece, 60_000);

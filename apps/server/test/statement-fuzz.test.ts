import { isDay } from '@bank/contract/days';
import { isStorable } from '@bank/contract/text';
import { checkDescription } from '@bank/contract/transactions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HttpError } from '../src/core/errors';
import { readStatement } from '../src/features/imports/reading/read-statement';
import { LAYOUTS } from './support/layouts';
import { ofxOf } from './support/outside';

// Far above what a sound reader needs, and far below what work that grows with the square of a file would.
const MOST_CPU_MS = 4000;
const MOST_HEAP_MB = 300;
const FLOOD_BYTES = Number(process.env.FUZZ_BYTES ?? 300_000);

/** Any bytes give rows that can be stored, or a refusal in words. */
async function readsOrRefuses(bytes, accountType?) {
  const [cpu, heap] = [process.cpuUsage(), process.memoryUsage().heapUsed];
  const outcome = await readStatement(bytes, { accountType, choicesFor: async () => ({}) }).catch(
    (error) => error,
  );
  expect(process.cpuUsage(cpu).user / 1000).toBeLessThan(MOST_CPU_MS);
  expect((process.memoryUsage().heapUsed - heap) / 2 ** 20).toBeLessThan(MOST_HEAP_MB);
  if (outcome instanceof HttpError) return expect(outcome.refusal.message).toMatch(/^[A-Z].{10,300}$/);
  if (outcome instanceof Error) throw outcome;
  const isSound = ({ day, amount, description, sourceId = '' }) =>
    isDay(day) &&
    Number.isInteger(amount) &&
    amount !== 0 &&
    !checkDescription(description) &&
    isStorable(description + sourceId);
  expect(outcome.rows.filter((row) => !isSound(row))).toEqual([]);
}

const OFX = ofxOf([['2026-10-02', '-41.20', 'CORNER SHOP', '1']], { balance: ['2026-10-31', '7'] });
const SOUND_FILES = [OFX, OFX, OFX, ...LAYOUTS.map((layout) => layout[3].join('\r\n'))];
const SPLINTERS = [
  ...'",;\t\n\r<>&-(.0\0é😀',
  '&#0;',
  '&#xD800;',
  '9'.repeat(20),
  '1e99',
  '<STMTTRN>',
  '<![CDATA[',
  '',
];

test('damaged downloads', async () => {
  const damage = fc.tuple(
    fc.nat(),
    fc.nat(12),
    fc.oneof(fc.constantFrom(...SPLINTERS), fc.uint8Array({ maxLength: 3 })),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...SOUND_FILES),
    fc.array(damage, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(undefined, 'checking', 'credit'),
    async (file, damages, type) => {
      const bytes = [...Buffer.from(file)];
      for (const [at, length, splinter] of damages)
        bytes.splice(at % bytes.length, length, ...Buffer.from(splinter));
      await readsOrRefuses(Buffer.from(bytes), type);
    },
  );
  await fc.assert(property, { seed: 13, numRuns: Number(process.env.FUZZ_RUNS ?? 500) });
});

const HEADER = 'Date,Description,Amount,Account,Type\n';
const flood = (piece, bytes = FLOOD_BYTES) => piece.repeat(bytes / piece.length);
const cellOf = (piece) => flood(piece, 60_000);

test.each([
  ['separators', () => HEADER + flood(',')],
  ['quotes', () => HEADER + flood('"')],
  ['wide blank lines', () => HEADER + flood(`${','.repeat(99)}\n`)],
  ['long headings', () => flood(`Date,${cellOf('post ')},Amount\n`)],
  ['long descriptions', () => HEADER + flood(`2026-10-02,${cellOf('&a')},-1\n`)],
  ['accents on one letter', () => HEADER + flood(`2026-10-02,a${flood('\u0301\u0323', 30_000)},-1\n`)],
  ['long account numbers', () => HEADER + flood(`2026-10-02,A,-1,${cellOf('1 ')}x\n`)],
  ['open tags', () => `<OFX>${flood('<A>')}`],
  ['statements', () => `<OFX>${flood('<STMTRS>')}`],
  ['one endless name', () => OFX.replace('CORNER SHOP', flood('&amp;'))],
])('a flood of %s', (_name, file) => readsOrRefuses(Buffer.from(file())));

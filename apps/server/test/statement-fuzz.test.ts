import { isDay } from '@bank/contract/days';
import { isStorable } from '@bank/contract/text';
import { checkDescription } from '@bank/contract/transactions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HttpError } from '../src/core/errors';
import { readStatement } from '../src/features/imports/reading/read-statement';
import { cellOf, damaged, flood, fuzz, underCaps } from './support/fuzz';
import { LAYOUTS } from './support/layouts';
import { ofxOf } from './support/outside';

/** Any bytes give rows that can be stored, or a refusal in words. */
async function readsOrRefuses(bytes, accountType?) {
  const outcome = await underCaps(() => readStatement(bytes, { accountType, choicesFor: async () => ({}) }));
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

test('damaged downloads', () => {
  const types = fc.constantFrom(undefined, 'checking', 'credit');
  const check = async (bytes, type) => void (await readsOrRefuses(bytes, type));
  return fuzz(fc.asyncProperty(damaged(SOUND_FILES), types, check), 500);
});

const HEADER = 'Date,Description,Amount,Account,Type\n';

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

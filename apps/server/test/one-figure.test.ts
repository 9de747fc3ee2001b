import { monthAfter } from '@bank/contract/statements';
import { addDays } from '@bank/contract/days';
import { summarize } from '@bank/contract/totals';
import { transactionMatcher } from '@bank/contract/transactions';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useBank } from './support/bank';
import { csvRecords, xlsxRecords } from './support/exports';

const bank = useBank();

const SEED = Number(process.env.SEED ?? 17);
const NAMES = ['Work', 'Home', 'Smith, J', 'Trip'];

const inCents = (amount) => Math.round(amount * 100) + 0;
const decimal = (cents) => (cents / 100).toFixed(2);
const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);
const mostly = (usual, ...rare) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, ...rare);
const size = fc.integer({ min: 1, max: 99_999 });

const entries = fc.array(
  fc.record({
    cents: size,
    sign: mostly(-1, fc.constant(1)),
    day: fc.integer({ min: 0, max: 80 }).map((days) => addDays('2026-01-01', days)),
    account: fc.constantFrom('checking', 'credit'),
    description: fc.constantFrom('Seabright Inn', 'Corner Pantry'),
    isTransfer: mostly(false, fc.constant(true)),
    tags: fc.uniqueArray(
      fc.record({
        name: fc.constantFrom(...NAMES),
        percent: fc.option(fc.constantFrom(1, 33, 50, 50, 100), { freq: 3 }),
      }),
      { selector: ({ name }) => name, maxLength: 3 },
    ),
    settles: mostly('as it is', fc.constant('void'), size),
  }),
  { minLength: 30, maxLength: 40 },
);

async function customerWith(history) {
  const user = await bank.customer({ checking: '1000.00', credit: '-250.00' });
  for (const { cents, sign, day, account, description, isTransfer, tags, settles } of history) {
    const [{ id }] = await bank.sql(
      `insert into transactions (account_id, amount, description, posted_at, is_transfer, status)
        values ($1, $2, $3, $4, $5, 'pending') returning id`,
      ...[user[account].id, decimal(sign * cents), description, day, isTransfer],
    );
    let left = cents;
    const parts = tags.map(({ name, percent }) => {
      const part = Math.min(left, Math.ceil((cents * percent) / 100));
      left -= part;
      return { name, amount: part > 0 ? decimal(part) : null };
    });
    if (parts.length > 0) expect((await user.patch(`/transactions/${id}/parts`, { parts })).status).toBe(200);
    if (settles === 'void') await bank.sql('update transactions set is_reversed = true where id = $1', id);
    if (settles > 0)
      await bank.sql('update transactions set amount = $2 where id = $1', id, decimal(sign * settles));
  }
  await user.post('/transactions/bulk-tags', { filter: { q: 'opening' }, add: NAMES });
  const [from, into] = (await user.get('/tags')).body.items;
  await user.post(`/tags/${from.id}/merge`, { intoTagId: into.id });
  return user;
}

/** The rule, written apart from the product's two versions of it. */
function expectedCents(row, { tagId = [], untagged }) {
  if (row.isReversed || row.reversalOf || row.description === 'Opening balance') return 0;
  const whole = inCents(row.amount);
  const partOf = ({ amount }) => (amount === null ? whole : Math.sign(whole) * inCents(amount) + 0);
  if (untagged) return whole - total(row.tags.map(partOf));
  return new Set(tagId).size === 1 ? partOf(row.tags.find(({ id }) => id === tagId[0])) : whole;
}

/** Holds a filter's totals, list and files to one another and to the phone's, and answers the totals. */
async function agreeing(user, all, filter) {
  const query = new URLSearchParams(
    Object.entries(filter).flatMap(([name, value]) => [value].flat().map((one) => [name, one])),
  );
  const [{ body: summary }, { body: list }, csv, xlsx] = await Promise.all(
    ['/summary?', '?limit=200&', '/export?format=csv&', '/export?format=xlsx&'].map((path) =>
      user.get(`/transactions${path}${query}`),
    ),
  );
  const expected = list.items.map((row) => [row.id, expectedCents(row, filter), inCents(row.amount)]);
  for (const records of [csvRecords(csv.bytes), await xlsxRecords(xlsx.bytes)])
    expect(records.map((line) => [line.ID, inCents(line.Amount), inCents(line['Full amount'])])).toEqual(
      expected,
    );
  const spent = inCents(summary.moneyOut) - inCents(summary.moneyIn);
  expect([summary.count, spent]).toEqual([expected.length, 0 - total(expected.map(([, cents]) => cents))]);
  expect(all.filter(transactionMatcher(filter))).toEqual(list.items);
  expect(summarize(list.items, filter)).toEqual(summary);
  return { ...summary, spent };
}

test('every total, the list that it opens, and that list’s CSV and XLSX agree', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(entries, async (history) => {
    const user = await customerWith(history);
    const all = (await user.get('/transactions?limit=200')).body.items;
    for (const row of all) {
      const covered = total(row.tags.map(({ amount }) => inCents(amount)));
      expect(covered).toBeLessThanOrEqual(Math.abs(inCents(row.amount)));
      const kinds = {
        shrunk: row.partsShrunk,
        void: row.isReversed,
        transfer: row.isTransfer,
        refund: row.amount > 0,
      };
      for (const [kind, is] of Object.entries(kinds)) if (is && covered > 0) seen.add(kind);
    }

    const check = (filter) => agreeing(user, all, filter);
    for (const scope of [{}, { accountId: user.credit.id, q: 'inn', from: '2026-01-15' }]) {
      for (const { tagId, count, spent } of (await check(scope)).byTag) {
        const opened = { ...scope, spending: true, ...(tagId ? { tagId: [tagId] } : { untagged: true }) };
        const page = await check(opened);
        expect(page).toMatchObject({ count, spent: inCents(spent) });
        for (const { month, count, spent } of scope.from ? [] : page.byMonth) {
          const days = { from: `${month}-01`, to: addDays(monthAfter(month), -1) };
          expect(await check({ ...opened, ...days })).toMatchObject({ count, spent: inCents(spent) });
        }
      }
    }
    const [first, second] = (await user.get('/tags')).body.items.map(({ id }) => id);
    const tagged = [[first], [first, first], [first, second]].map((tagId) => ({ tagId }));
    for (const filter of [
      ...tagged,
      { untagged: true },
      { spending: true },
      { untagged: false, spending: true },
    ])
      await check(filter);
  });
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.RUNS ?? 4), endOnFailure: true });
  expect([...seen].sort()).toEqual(['refund', 'shrunk', 'transfer', 'void']);
}, 600_000);

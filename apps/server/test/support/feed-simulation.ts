import { setTimeout } from 'node:timers/promises';
import { addDays } from '@bank/contract/days';
import { toCents, toDecimal } from '@bank/contract/money';
import { expect } from 'vitest';
import { seededRandom } from '../../src/sandbox/history/random';
import { holdAccount } from './money';

const FIRST_DAY = '2026-02-01';
/** For each of three customers, which makes the first file two steps. */
const HISTORY_LINES = 520;

/** A core system with a ledger of its own. Each day it gives the lines of what changed. */
function simulatedCore(random, accountIds) {
  const ledger = [];
  const outcomes = new Map();
  let [lastId, day, lines] = [0, FIRST_DAY, []];

  const report = (row, changes, pendingId = '') => {
    Object.assign(row, changes);
    const { id, accountId, date, cents, description, status } = row;
    // A core may give the reference only on a transaction's first line.
    const reference = row.reference && (!changes || random.chance(50)) ? row.reference : '';
    lines.push([id, accountId, date, toDecimal(cents), description, status, pendingId, reference].join());
  };
  const add = (fields) => {
    const row = {
      id: String(++lastId),
      date: day,
      description: `Item ${lastId}`,
      status: 'posted',
      ...fields,
    };
    ledger.push(row);
    report(row);
  };
  const post = (row) => {
    const changes = {
      status: 'posted',
      date: day,
      cents: row.cents - (row.reference ? 0 : random.between(0, 300)),
    };
    if (random.chance(50)) report(row, changes);
    else report(row, { ...changes, id: String(++lastId) }, row.id);
  };
  const makeVoid = (row) => {
    const sides = row.reference ? ledger.filter(({ reference }) => reference === row.reference) : [row];
    for (const side of sides) report(side, { status: 'void', date: day });
    if (row.reference) outcomes.set(row.reference, 'void');
  };

  return {
    outcomes,
    live: () => ledger.filter(({ status }) => status !== 'void'),
    addHistory(accountId) {
      for (let count = 0; count < HISTORY_LINES; count++)
        add({ accountId, cents: random.between(1, 9000), isOld: true });
    },
    /** Carries out an item of `bank queue`. */
    execute({
      type,
      amount,
      confirmationCode: reference,
      coreFromAccountId,
      coreToAccountId,
      coreAccountId,
    }) {
      const status = random.pick(['posted', 'posted', 'pending', 'void']);
      const credited = coreToAccountId ?? coreAccountId;
      if (type === 'movement')
        add({ accountId: coreFromAccountId, cents: -toCents(amount), status, reference });
      if (credited) add({ accountId: credited, cents: toCents(amount), status, reference });
      outcomes.set(reference, status === 'void' ? 'void' : 'done');
      return status;
    },
    endDay({ isLast }) {
      for (const row of ledger.filter(({ isOld }) => !isOld)) {
        if (row.status === 'void') continue;
        if (random.chance(6)) makeVoid(row);
        else if (row.status === 'pending' && (isLast || random.chance(50))) post(row);
        else if (row.status === 'pending' && !row.reference) report(row, { cents: -random.between(1, 5000) });
      }
      for (let count = 0; count < 12; count++) {
        const status = random.pick(['posted', 'pending']);
        add({ accountId: random.pick(accountIds), cents: -random.between(1, 5000), status });
      }
      const file = { asOf: day, lines: random.chance(50) ? lines : lines.reverse() };
      [day, lines] = [addDays(day, 1), []];
      return file;
    },
  };
}

/**
 * The core's daily files arrive late, twice and out of order, and some imports are killed, while customers move money
 * and write notes. `start(args)` starts a `bank` command, and gives `{exited, kill}`.
 */
export async function simulateFeed({ bank, files, start, seed, days, longestLifeMs }) {
  const random = seededRandom(seed);
  const users = [await files.member(), await files.member(), await files.member()];
  const accountIds = users.flatMap(({ prefix }) => [`${prefix}c`, `${prefix}s`]);
  const core = simulatedCore(random, accountIds);
  const [waiting, noted] = [[], new Set()];
  const send = ({ asOf, lines }) =>
    start(['import', 'transactions', files.file('transactions', lines), '--as-of', asOf]);

  async function killHalfway(file) {
    const [first, , last] = users.toSorted((a, b) => (a.checking.userId < b.checking.userId ? -1 : 1));
    const letGo = await holdAccount(bank, last.checking);
    const running = send(file);
    await expect.poll(() => first.rows(), { timeout: 30_000 }).not.toEqual([]);
    await running.kill();
    expect(await running.exited).not.toBe(0);
    await letGo();
    expect(await last.rows()).toEqual([]);
  }

  async function deliver({ file, killAfterMs }) {
    const running = send(file);
    if (killAfterMs === undefined) return expect(await running.exited).toBe(0);
    await Promise.race([running.exited, setTimeout(killAfterMs)]);
    await running.kill();
    await running.exited;
  }

  function planDelivery() {
    const place = random.between(0, waiting.length - 1);
    const fate = random.pick(['loaded', 'loaded', 'repeated', 'killed']);
    const [file] = fate === 'loaded' && waiting.length > 1 ? waiting.splice(place, 1) : [waiting[place]];
    return { file, killAfterMs: fate === 'killed' ? random.between(0, longestLifeMs) : undefined };
  }

  async function useTheApp(user) {
    const moves = [0, 1].map(() => [
      random.pick(['transfer', 'pay', 'deposit']),
      toDecimal(random.between(1, 900)),
    ]);
    for (const [move, amount] of moves) expect((await user[move](amount)).status).toBe(201);
    const held = (await user.rows()).find(
      ({ status, description }) => status === 'pending' && description.startsWith('Item'),
    );
    if (!held) return;
    expect((await user.patch(`/transactions/${held.id}/note`, { note: 'Mine' })).status).toBe(200);
    noted.add(held.description);
  }

  for (const { prefix } of users) core.addHistory(`${prefix}c`);
  for (let day = 1; day <= days; day++) {
    const isLast = day === days;
    const queue = (await bank.cli('queue')).filter(
      ({ confirmationCode }) => !core.outcomes.has(confirmationCode),
    );
    for (const item of users.flatMap(({ prefix }) =>
      queue.filter(({ coreCustomerId }) => coreCustomerId === prefix),
    )) {
      if (core.execute(item) === 'posted' && item.type === 'movement' && random.chance(40))
        await bank.cli('movement', item.id, 'completed');
    }
    waiting.push(core.endDay({ isLast }));
    if (day === 1) await killHalfway(waiting[0]);
    if (!isLast) await Promise.all([deliver(planDelivery()), ...users.map(useTheApp)]);
  }
  for (const file of waiting.reverse()) await deliver({ file });

  const describe = ({ accountId, id, date, cents, status, description }) =>
    `${accountId} ${id} ${date} ${cents} ${status} ${description}`;
  const ours = await bank.sql(
    `select a.core_id as "accountId", t.core_id as id, posted_at::text as date, (amount * 100)::int as cents, status, description, note
     from transactions t join accounts a on a.id = account_id
     where a.core_id = any($1) and not is_opening and not is_reversed and reversal_of is null`,
    accountIds,
  );
  expect(ours.map(describe).sort()).toEqual(core.live().map(describe).sort());
  expect(ours.filter(({ description, note }) => noted.has(description) && !note)).toEqual([]);

  const balance = (accountId, counts) =>
    toDecimal(
      core
        .live()
        .filter((row) => row.accountId === accountId && counts(row))
        .reduce((total, { cents }) => total + cents, accountId.endsWith('c') ? 100_000 : 0),
    );
  const dayEnds = Array.from({ length: days }, (_, count) => addDays(FIRST_DAY, count)).flatMap((day) =>
    accountIds.map(
      (id) => `${id},${day},${balance(id, ({ status, date }) => status === 'posted' && date <= day)}`,
    ),
  );
  expect(await bank.cli('reconcile', files.file('balances', dayEnds))).toEqual([]);
  for (const user of users) {
    const shown = (id) => `${balance(id, () => true)}/${balance(id, ({ status }) => status === 'posted')}`;
    expect(await user.balances()).toEqual([shown(`${user.prefix}c`), shown(`${user.prefix}s`)]);
    for (const path of ['/movements', '/deposits']) {
      for (const { status, confirmationCode } of (await user.get(`${path}?limit=200`)).body.items)
        expect(
          core.outcomes.get(confirmationCode) === 'void' ? ['failed', 'rejected'] : ['completed', 'accepted'],
        ).toContain(status);
    }
  }
}

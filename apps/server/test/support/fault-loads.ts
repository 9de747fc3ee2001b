import { randomUUID } from 'node:crypto';
import { addDays } from '@bank/contract/days';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { form } from './http';
import { csvOf, outsideAccount, statementForm } from './outside';

export const PATIENCE = { timeout: 90_000, interval: 50 };

const FIRST_DAY = '2026-01-02';
const FILE_ROWS = 400;
const SERIES = 25;

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

const definite = (send) =>
  vi.waitUntil(
    () =>
      send().then(
        (answer) => answer.status !== 503 && answer,
        () => false,
      ),
    PATIENCE,
  );

/** Repeats with one key until the answer is definite, as the app does. A 500 is a failure. */
async function create(user, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  const answer = await definite(() => user.post(path, body, headers));
  expect(answer.status, JSON.stringify(answer.body)).toBe(201);
  return answer.body.id;
}

const emptyOutsideAccount = (user) =>
  outsideAccount(user, { currentBalance: '0', balanceAsOf: '2026-01-01' });

const transferOf = (user) => ({
  kind: 'transfer',
  fromAccountId: user.checking.id,
  toAccountId: user.savings.id,
  amount: '1.00',
});

async function expectIds(bank, table, condition, value, ids) {
  const stored = await bank.sql(`select id from ${table} where ${condition}`, value);
  expect(stored.map(({ id }) => id).sort()).toEqual(ids.toSorted());
}

/** A phone's copy, which learns only from the change feed. */
function phoneOf(user) {
  const phone = { cursor: '', accounts: [], rows: new Map() };
  return async () => {
    const { status, body } = await definite(() => user.get(`/changes?cursor=${phone.cursor}`));
    expect(status).toBe(200);
    for (const row of body.transactions) phone.rows.set(row.id, row);
    return Object.assign(phone, { cursor: body.cursor, accounts: body.accounts ?? phone.accounts });
  };
}

// Each load gives a `round`, which is repeated while the faults go on, and an `audit` of what was acknowledged.

export async function everydayLoad({ bank, photo }) {
  const user = await bank.customer({ checking: '9000', savings: '0' });
  const outside = await emptyOutsideAccount(user);
  const [movements, rows, photos, receipts] = [[], [], [], []];
  const sync = phoneOf(user);
  const row = { postedAt: FIRST_DAY, amount: '1.00', description: 'Under load' };
  return {
    async round() {
      movements.push(await create(user, '/movements', transferOf(user)));
      // Side by side, so that a cursor can be issued while the write is open.
      const [id] = await Promise.all([create(user, `/accounts/${outside.id}/transactions`, row), sync()]);
      rows.push(id);
      photos.push(
        await create(user, `/transactions/${id}/attachments`, form({ kind: 'receipt', file: photo })),
      );
      receipts.push(await create(user, '/receipts', form({ file: photo })));

      const phone = await sync();
      expect(phone.accounts.map(({ availableBalance }) => availableBalance)).toEqual([
        `${9000 - movements.length}.00`,
        '0.00',
        `${rows.length}.00`,
      ]);
      expect(phone.rows.size).toBe(1 + movements.length + rows.length);
      expect(phone.rows.get(id).attachmentCount).toBe(1);
    },
    async audit() {
      await expectIds(bank, 'money_movements', 'user_id = $1', user.userId, movements);
      await expectIds(bank, 'transactions', 'account_id = $1', outside.id, rows);
      await expectIds(bank, 'attachments', 'transaction_id = any($1)', rows, photos);
      await expectIds(bank, 'receipts', 'user_id = $1', user.userId, receipts);
      const forgotten = 'user_id = $1 and text is null and id not in (select id from unread_files)';
      await expectIds(bank, 'receipts', forgotten, user.userId, []);
      for (const path of [
        ...photos.map((id) => `/attachments/${id}`),
        ...receipts.map((id) => `/receipts/${id}`),
      ])
        expect((await sharp((await user.get(`${path}/file`)).bytes).stats()).isOpaque).toBe(true);
    },
  };
}

/** Each download has a new day's rows, and those of the day before again. */
export async function importLoad({ bank }) {
  const user = await bank.customer();
  const outside = await emptyOutsideAccount(user);
  const imports = [];
  const rowsOf = (day) => times(FILE_ROWS, (at) => [addDays(FIRST_DAY, day), '1.00', `Deposit ${at}`]);
  return {
    async round() {
      const day = imports.length;
      const file = csvOf([...(day > 0 ? rowsOf(day - 1) : []), ...rowsOf(day)]);
      const body = statementForm(file, { purchasesArePositive: false });
      imports.push(await create(user, `/accounts/${outside.id}/imports`, body));
    },
    async audit() {
      await expectIds(bank, 'imports', `account_id = $1`, outside.id, imports);
      const count = imports.length * FILE_ROWS;
      const stored = 'select count(*)::int from transactions where account_id = $1';
      expect(await bank.sql(stored, outside.id)).toEqual([{ count }]);
      expect(await outside.balance()).toBe(`${count}.00`);
    },
  };
}

/** The operator sends a file again until it is through. Four customers make it two steps. */
export async function feedLoad({ bank, core }) {
  const users = await Promise.all(times(4, core.member));
  let count = 0;
  return {
    async round() {
      const lines = users.flatMap(({ prefix }) =>
        times(FILE_ROWS, (at) => `T${count + at},${prefix}s,${FIRST_DAY},1.00,Interest`),
      );
      const file = core.file('transactions', lines);
      await vi.waitFor(() => bank.cli('import', 'transactions', file), PATIENCE);
      count += FILE_ROWS;
    },
    async audit() {
      for (const user of users) {
        const stored = 'select count(*)::int from transactions where account_id = $1';
        expect(await bank.sql(stored, user.savings.id)).toEqual([{ count }]);
        expect(await user.balances()).toEqual(['1000.00/1000.00', `${count}.00/${count}.00`]);
      }
    },
  };
}

/** A round is a week of the bank's clock, so it must be the first load to start. */
export async function seriesLoad({ bank }) {
  const days = ['2031-01-01'];
  await bank.setNow(`${days[0]}T16:00Z`);
  const user = await bank.customer({ checking: '900000', savings: '0' });
  const weekly = { ...transferOf(user), repeat: { every: 'week' } };
  for (let made = 0; made < SERIES; made++) await create(user, '/movements', weekly);
  const due = "select from money_movements where status = 'scheduled' and scheduled_for <= bank_today()";
  return {
    async round() {
      days.push(addDays(days.at(-1), 7));
      await vi.waitFor(() => bank.setNow(`${days.at(-1)}T16:00Z`), PATIENCE);
      // In place of the schedule, which would take a minute.
      await vi.waitFor(async () => {
        await bank.sql("select graphile_worker.add_job('start_due_movements', job_key := 'test')");
        expect(await bank.sql(due)).toEqual([]);
      }, PATIENCE);
    },
    async audit() {
      const started = `select array_agg(scheduled_for::text order by occurrence) as days from money_movements
        where user_id = $1 and status = 'processing' group by series_id`;
      expect(await bank.sql(started, user.userId)).toEqual(times(SERIES, () => ({ days })));
      const [checking] = (await user.get('/accounts')).body.items;
      expect(checking.availableBalance).toBe(`${900_000 - SERIES * days.length}.00`);
    },
  };
}

import { addDays } from '@bank/contract/days';
import { toDecimal } from '@bank/contract/money';
import { repeatDays, REPEAT_PERIODS } from '@bank/contract/repeats';
import { expect, test } from 'vitest';
import { openDatabase } from '../src/core/database/connection';
import { startDueMovements } from '../src/features/movements/due';
import { seededRandom } from '../src/sandbox/history/random';
import { useBank } from './support/bank';
import { moneyCustomer } from './support/money';

const bank = useBank();

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const FIRST_DAY = '2031-01-24';
const DAYS = 10;
/** The series then run on by themselves, through three more month ends. */
const LAST_DAY = '2031-05-03';
const CUSTOMERS = 4;
/** Each customer has this many phones working at once. The seed fixes their choices, not how they interleave. */
const PHONES = 2;
const OPERATIONS = process.env.LONG_RUN ? 10_000 : 2400;

/** Every key that the bank answered, with the one answer that it may ever give for it. */
const answers = new Map();

/** Each series' first occurrence, the series that a phone stopped, and those whose dates one tried to change. */
const plans = new Map();
const stopped = new Set();
const moved = new Set();

function record(key, { status, body }) {
  expect([201, 422]).toContain(status);
  const answer = body.id ?? body.code;
  expect(answers.get(key) ?? answer).toBe(answer);
  answers.set(key, answer);
}

function phone(user, name, random) {
  const sent = [];
  const made = { money_movements: [], deposits: [] };
  const amount = () => toDecimal(random.chance(10) ? random.between(1, 520_000) : random.between(1, 12_000));
  const recent = (items) => items.at(-random.between(1, Math.min(items.length, 6) || 1));

  async function submit(table, send) {
    const key = `${name}-${sent.length}`;
    const attempt = async () => {
      const answer = await send(key);
      record(key, answer);
      return answer;
    };
    sent.push(attempt);
    // The first answer is lost, and the retry races the request that is still running.
    const lost = random.chance(10) && attempt();
    const [{ body }] = await Promise.all([attempt(), lost]);
    if (body.id) made[table].push(body.id);
    if (body.seriesId) plans.set(body.seriesId, body);
  }

  /** Skips, edits or stops a series' next occurrence, as the customer's other phone may be doing. */
  async function changeSeries(today) {
    const { items } = (await user.get('/movements?status=scheduled')).body;
    const { id, seriesId } = random.pick(items.filter((item) => item.seriesId)) ?? {};
    if (!id) return;
    const change = random.pick(['skip', 'skip', 'amount', 'amount', 'date', 'stop']);
    if (change === 'date') moved.add(seriesId);
    const edits =
      change === 'date' ? { scheduledFor: addDays(today, random.between(1, 9)) } : { amount: amount() };
    const { status } = await (change === 'skip' || change === 'stop'
      ? user.post(`/movements/${id}/cancel`, { endSeries: change === 'stop' })
      : user.patch(`/movements/${id}`, { ...edits, andLater: random.chance(50) }));
    expect([200, 409, 422]).toContain(status);
    if (change === 'stop' && status === 200) stopped.add(seriesId);
  }

  /** The triggers may refuse the change. Anything else, such as a deadlock, is a fault. */
  async function backOffice(table, change) {
    await bank.sql(`update ${table} set ${change} where id = $1`, recent(made[table])).catch((error) => {
      if (!error.code?.startsWith('BK')) throw error;
    });
  }

  return async (today) => {
    const [from, to] = random.chance(50) ? [user.checking, user.savings] : [user.savings, user.checking];
    const sum = amount();
    const common = { fromAccountId: from.id, scheduledFor: addDays(today, random.pick([0, 0, 0, 1, 2])) };
    if (random.chance(5)) {
      const end = random.pick([
        {},
        {},
        { count: random.between(1, 6) },
        { until: addDays(today, random.between(2, 70)) },
      ]);
      common.repeat = { every: random.pick(REPEAT_PERIODS), ...end };
    }
    const roll = random.between(1, 100);
    if (roll <= 18)
      await submit('money_movements', (key) => user.transfer(sum, { ...common, toAccountId: to.id }, key));
    else if (roll <= 32) await submit('money_movements', (key) => user.pay(sum, common, key));
    else if (roll <= 35) await submit('deposits', (key) => user.deposit(sum, { accountId: to.id }, key));
    else if (roll <= 43) await random.pick(sent)?.();
    else if (roll <= 45) await changeSeries(today);
    else if (roll <= 51) {
      const { status } = await user.post(`/movements/${recent(made.money_movements) ?? to.id}/cancel`);
      expect([200, 404, 409]).toContain(status);
    } else if (roll <= 86) {
      await backOffice(
        'money_movements',
        `status = '${random.pick(['completed', 'completed', 'completed', 'failed'])}'`,
      );
    } else if (roll <= 97) {
      const changes = ["'under_review'", "'accepted'", "'rejected', reject_reason = 'Unreadable'"];
      await backOffice('deposits', `status = ${random.pick(changes)}`);
    } else {
      await bank.sql(
        "insert into transactions (account_id, amount, description) values ($1, $2, 'Pay')",
        to.id,
        sum,
      );
    }
  };
}

/** Each finds the rows that break it. */
const INVARIANTS = {
  'a balance equals its ledger': `
    select a.id from accounts a left join transactions t on t.account_id = a.id group by a.id
    having current_balance <> coalesce(sum(amount) filter (where status = 'posted'), 0)
      or available_balance <> coalesce(sum(amount) filter (where status = 'posted' or amount < 0), 0)`,
  'a balance equals what its movements and deposits imply': `
    select id from accounts a where available_balance <>
      (select sum(amount) from transactions where account_id = a.id and description in ('Opening balance', 'Pay'))
      - (select sum(amount) from money_movements where from_account_id = a.id and status in ('processing', 'completed'))
      + (select coalesce(sum(amount), 0) from money_movements where to_account_id = a.id and status = 'completed')
      + (select coalesce(sum(amount), 0) from deposits where account_id = a.id and status = 'accepted')`,
  'no account is overdrawn': 'select id from accounts where available_balance < 0',
  'nothing due still waits':
    "select id from money_movements where status = 'scheduled' and scheduled_for <= bank_today()",
  'no day passes the payment limit': `
    select user_id from money_movements where kind = 'payment' and status not in ('failed', 'cancelled')
      and not (status = 'scheduled' and series_id is not null)
    group by user_id, scheduled_for having sum(amount) > 2500`,
  'no day passes the deposit limit': `
    select user_id from deposits where status <> 'rejected' group by user_id, submitted_on having sum(amount) > 10000`,
  'no series sends two on one day': `
    select series_id from money_movements join transactions hold on hold.id = debit_id
    where series_id is not null group by series_id, posted_at having count(*) > 1`,
};

async function checkBooks(today) {
  // For any item that was busy when the job passed, or that took the place of one that failed.
  await bank.runJob('start_due_movements');
  for (const [rule, query] of Object.entries(INVARIANTS))
    expect(await bank.sql(query), `${today}: ${rule}`).toEqual([]);
}

/** Cuts a server's connection after it has taken a hold and before it has scheduled the next. True if any was due. */
async function killMidRun(db) {
  await bank.sql(`create trigger die before insert on money_movements for each row execute function die()`);
  const wasKilled = await startDueMovements({ db }).then(
    () => false,
    () => true,
  );
  await bank.sql('drop trigger die on money_movements');
  return wasKilled;
}

/** Days pass one by one or in outages of up to three weeks, with three servers running the job. */
async function letSeriesRun(random) {
  await bank.sql(`create function die() returns trigger language plpgsql
    as 'begin perform pg_terminate_backend(pg_backend_pid()); return new; end'`);
  const db = openDatabase(bank.env().DATABASE_URL, 2);
  let kills = 0;
  for (let today = addDays(FIRST_DAY, DAYS - 1), step = 1; today < LAST_DAY; step++) {
    today = addDays(today, step % 12 === 0 ? random.between(15, 22) : random.between(1, 2));
    const turnTheDay = () => bank.setNow(`${today}T16:00Z`);
    if (step % 6 > 0) await turnTheDay();
    else await bank.restart(() => turnTheDay().then(async () => (kills += Number(await killMidRun(db)))));
    await Promise.all([
      startDueMovements({ db }),
      startDueMovements({ db }),
      bank.runJob('start_due_movements'),
    ]);
    await checkBooks(today);
  }
  await db.destroy();
  expect(kills).toBeGreaterThan(1);
}

/** Against dates worked out apart from the database: each occurrence is there once, and a live series has its next. */
async function checkSeries() {
  const rows =
    await bank.sql(`select series_id as id, occurrence, scheduled_for::text as day, status, failure_reason
    from money_movements where series_id is not null order by occurrence`);
  for (const [id, { scheduledFor, repeat }] of plans) {
    const own = rows.filter((row) => row.id === id);
    expect(own.map(({ occurrence }) => occurrence)).toEqual(own.map((_, index) => index + 1));
    const isWaiting = own.at(-1).status === 'scheduled';
    if (stopped.has(id)) expect(isWaiting).toBe(false);
    if (moved.has(id)) continue;
    const expected = repeatDays(scheduledFor, repeat, own.length + (isWaiting || stopped.has(id) ? 0 : 1));
    expect(own.map(({ day }) => day)).toEqual(expected);
  }
  const reasons = [...new Set(rows.map((row) => row.failure_reason))].join();
  for (const words of ['balance was too low', 'running late']) expect(reasons).toContain(words);
  expect(
    [...plans.values()].some(
      ({ scheduledFor, repeat }) => repeat.every === 'month' && scheduledFor.slice(8) > '28',
    ),
  ).toBe(true);
}

test(
  `${OPERATIONS} operations from seed ${SEED} leave the books in order`,
  { timeout: 400_000 },
  async () => {
    await bank.setNow(`${FIRST_DAY}T16:00Z`);
    const phones = [];
    for (let index = 0; index < CUSTOMERS; index++) {
      const user = await moneyCustomer(bank, '6000.00', '6000.00');
      for (let count = 0; count < PHONES; count++)
        phones.push(phone(user, `phone${phones.length}`, seededRandom(SEED * 1000 + phones.length)));
    }

    for (let day = 0; day < DAYS; day++) {
      const today = addDays(FIRST_DAY, day);
      await bank.setNow(`${today}T16:00Z`);
      await Promise.all([
        bank.runJob('start_due_movements'),
        ...phones.map(async (operate) => {
          for (let count = 0; count < OPERATIONS / DAYS / phones.length; count++) await operate(today);
        }),
      ]);
      await checkBooks(today);
    }

    const rows = await bank.sql(`select idempotency_key as key, id, status from money_movements
    where idempotency_key is not null union all select idempotency_key, id, status from deposits`);
    const acknowledged = [...answers].filter(([, answer]) => answer.includes('-'));
    expect(rows.map(({ key, id }) => `${key} ${id}`).sort()).toEqual(
      acknowledged.map((pair) => pair.join(' ')).sort(),
    );
    // The run reached every status, and the refusals that locks decide.
    expect(new Set(rows.map(({ status }) => status)).size).toBe(9);
    expect([...new Set(answers.values())]).toEqual(
      expect.arrayContaining(['insufficient_funds', 'daily_payment_limit']),
    );

    await letSeriesRun(seededRandom(SEED));
    await checkSeries();
  },
);

// Two phones run the app's own store against the real server, while the bank writes plain SQL beside them.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { newestFirst } from '@bank/contract/transactions';
import { expect, test, vi } from 'vitest';
import { seededRandom } from '../../../server/src/sandbox/history/random';
import { useBank } from '../../../server/test/support/bank';
import { outsideAccount } from '../../../server/test/support/outside';

// Few recent rows, so that changes keep crossing their edge.
vi.mock('@bank/contract/changes', async (original) => ({
  ...(await original()),
  MAX_RECENT_ROWS_PER_ACCOUNT: 6,
  recentRowsPerAccount: () => 6,
}));
vi.mock('../../src/core/ids', () => ({ newId: randomUUID }));
vi.mock('../../src/core/storage/user-storage', () => ({}));

const bank = useBank();
const ROUNDS = 10;
const STEPS = 25;
const NAMES = ['Trip', 'Food', 'Work', 'Gift'];

const app = (path) => import(/* @vite-ignore */ `../../src/${path}.ts`);

/** A cold start on `disk`. The bank's answers wait in `onTheWay` until the test delivers or loses them. */
async function startPhone(user, disk = { files: new Map(), writesLeft: Infinity }) {
  vi.resetModules();
  vi.doMock('../../src/core/storage/saved-copies', () => ({
    readCopy: async (name) => (disk.files.has(name) ? JSON.parse(disk.files.get(name)) : undefined),
    async saveCopy(name, value) {
      if (disk.writesLeft-- <= 0) throw new Error('Disk full');
      disk.files.set(name, JSON.stringify(value));
    },
    dropCopies: async (unwanted) =>
      [...disk.files.keys()].filter(unwanted).map((name) => disk.files.delete(name)),
  }));
  const phone = { disk, onTheWay: [], atBank: new Set() };
  for (const path of [
    ...['api', 'api-error', 'http-client'].map((name) => `core/api/${name}`),
    ...['store', 'holdings', 'catch-up', 'saved-store'].map((name) => `core/store/${name}`),
    ...['row-tags', 'manage'].map((name) => `features/tags/application/${name}`),
  ])
    Object.assign(phone, await app(path));
  const http = phone.createHttpClient({
    baseUrl: bank.url(),
    tokens: { current: () => user },
    app: { version: '1.0.0', platform: 'ios' },
    newId: randomUUID,
  });
  phone.installApi({
    async call(...request) {
      const answer = http.call(...request);
      phone.atBank.add(answer);
      await Promise.allSettled([answer]);
      phone.atBank.delete(answer);
      const arrives = await new Promise((resolve) => phone.onTheWay.push(resolve));
      return arrives ? answer : Promise.reject(phone.networkError());
    },
  });
  phone.catchUpAfterWrites();
  await phone.restoreStore();
  return phone;
}

async function untilQuiet({ atBank }) {
  do {
    await Promise.allSettled(atBank);
    await nextTurn();
  } while (atBank.size > 0);
}

async function deliverAll(phone) {
  for (await untilQuiet(phone); phone.onTheWay.length > 0; await untilQuiet(phone))
    phone.onTheWay.pop()(true);
}

async function expectToEqualTheBank(phone, user) {
  const held = phone.bankStore().getState();
  const list = async (path) => (await user.get(path)).body.items;
  const recent = (rows) => rows.filter((row) => phone.isRecent(held, row));
  expect(held.accounts).toEqual(await list('/accounts'));
  expect(held.tags).toEqual(await list('/tags'));
  const rows = recent([...held.rows.values()]).sort(newestFirst);
  expect(rows).toEqual(recent(await list('/transactions?limit=200')));
  expect(rows.length).toBeGreaterThan(5);
}

test('a slow page does not bring back a row or an account that was deleted meanwhile', async () => {
  const user = await bank.customer();
  const [kept, dropped] = [await outsideAccount(user), await outsideAccount(user)];
  const phone = await startPhone(user);
  const catchUp = () => Promise.all([phone.catchUp(), deliverAll(phone)]);
  await catchUp();
  const page = [await kept.type('2026-01-01', '-5'), await dropped.type('2026-01-01', '-6')];
  const keep = phone.expectRows();
  await user.delete(`/transactions/${page[0].id}`);
  await user.delete(`/accounts/${dropped.id}`);
  await catchUp();
  keep(page);
  expect(phone.bankStore().getState().rows.size).toBe(0);
});

test('a deleted row goes although its tag was renamed at the same time', async () => {
  const user = await bank.customer();
  const row = await (await outsideAccount(user)).type('2026-01-01', '-5');
  const [tag] = (await user.post(`/transactions/${row.id}/tags`, { name: 'Trip' })).body.tags;
  const phone = await startPhone(user);
  await Promise.all([phone.catchUp(), deliverAll(phone)]);
  await user.delete(`/transactions/${row.id}`);
  await user.patch(`/tags/${tag.id}`, { name: 'Journey' });
  await Promise.all([phone.catchUp(), deliverAll(phone)]);
  expect(phone.bankStore().getState().rows.size).toBe(0);
});

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 3) }, (_, index) => index + 1);

test.each(SEEDS)('both phones end equal to the bank, in memory and on disk: seed %i', async (seed) => {
  const random = seededRandom(seed);
  const { pick } = random;
  const user = await bank.customer({ checking: '900', savings: '900' });
  const day = () => `2026-03-${random.between(10, 19)}`;
  const insert = (db, { id }, count) =>
    db.query(
      "insert into transactions (account_id, amount, description, posted_at) select $1, -n, 'Shop', $2 from generate_series(1, $3) n",
      [id, day(), count],
    );
  for (const account of [user.checking, user.savings, await outsideAccount(user)])
    await insert(bank.pool(), account, 7);
  const phones = [await startPhone(user), await startPhone(user)];

  // Only this connection writes to savings, so that nothing waits for its commit.
  const slow = await bank.pool().connect();
  let isOpen = false;
  async function toggleLateCommit() {
    await slow.query(isOpen ? 'commit' : 'begin');
    isOpen = !isOpen;
    if (isOpen) await insert(slow, user.savings, 1);
  }

  const ofTheBank = [
    () => insert(bank.pool(), user.checking, pick([1, 1, 1, 7])),
    ({ row }) => bank.sql('update transactions set posted_at = $2 where id = $1', row.id, day()),
    ({ row }) => bank.sql('update transactions set note = null where id = $1', row.id),
    ({ tag }) => bank.sql('update tags set color = $2 where id = $1', tag.id, pick(['teal', 'pink'])),
    toggleLateCommit,
  ];
  const ofTheUser = [
    ({ phone }) => phone.catchUp(),
    async ({ phone, call, row: { id } }) =>
      phone.expectRows()([await call('GET /transactions/:id', { params: { id } })]),
    ({ phone, row }) => phone.addTag(row, pick(NAMES)),
    ({ phone, row }) => phone.addTag(row, pick(NAMES)),
    ({ phone, row, tag }) => phone.removeTag(row, row.tags[0] ?? tag),
    ...[1, 2, 3].map(() => ({ phone, row: { id }, call }) => {
      const save = call('PATCH /transactions/:id/note', { params: { id }, body: { note: pick(NAMES) } });
      return phone.writeRow(id, save, (saved) => saved);
    }),
    ({ phone, tag }) => phone.editTag(tag.id, { name: pick(NAMES) }),
    ({ phone, tag, held }) =>
      held.tags.length > 2 ? phone.mergeTag(tag.id, pick(held.tags).id) : phone.deleteTag(tag.id),
    ({ call, row }) =>
      call('POST /transactions/bulk-tags', {
        body: { filter: { accountId: row.accountId }, add: [pick(NAMES)] },
      }),
    ({ call, outside: params }) =>
      call('POST /accounts/:id/transactions', {
        params,
        body: { postedAt: day(), amount: '-2', description: 'Typed' },
      }),
    ({ call, rows }) =>
      call('DELETE /transactions/:id', { params: pick(rows.filter(({ isManual }) => isManual)) }),
    ({ call, outside: params }) => random.chance(25) && call('DELETE /accounts/:id', { params }),
  ];

  async function step() {
    const index = random.between(0, 1);
    const phone = phones[index];
    const held = phone.bankStore().getState();
    const rows = [...held.rows.values()].sort(newestFirst);
    const nothing = { id: randomUUID(), name: 'None', tags: [] };
    const scene = {
      ...{ phone, held, rows, call: phone.api.call },
      // Both phones work on the same few rows, so that their writes cross.
      row: pick(rows.slice(0, pick([2, 2, 20]))) ?? nothing,
      tag: pick(held.tags ?? []) ?? nothing,
      outside: held.accounts?.find(({ isExternal }) => isExternal) ?? nothing,
    };
    const chance = random.between(1, 100);
    if (chance <= 40) phone.onTheWay.splice(random.between(0, phone.onTheWay.length - 1), 1)[0]?.(chance > 6);
    else if (chance <= 76) void (async () => pick(ofTheUser)(scene))().catch(() => undefined);
    else if (chance <= 94) await pick(ofTheBank)(scene);
    else if (chance <= 95) await outsideAccount(user);
    else if (chance <= 97) phone.disk.writesLeft = random.between(0, 2);
    else phones[index] = await startPhone(user, { ...phone.disk, writesLeft: Infinity });
    await untilQuiet(phone);
  }

  try {
    for (let round = 0; round <= ROUNDS; round++) {
      for (let count = 0; round > 0 && count < STEPS; count++) await step();
      if (round === ROUNDS && isOpen) await toggleLateCommit();
      for (const phone of phones) await deliverAll(phone);
      for (const phone of phones) {
        phone.disk.writesLeft = Infinity;
        await Promise.all([phone.catchUp(), deliverAll(phone)]);
        await expectToEqualTheBank(phone, user);
      }
    }
    for (const { disk } of phones) await expectToEqualTheBank(await startPhone(user, disk), user);
  } finally {
    slow.release(true);
  }
});

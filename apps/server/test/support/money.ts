import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { form } from './http';

export const checkImage = (background = 'white', width = 44) =>
  sharp({ create: { width, height: Math.round(width / 2.2), channels: 3, background } })
    .jpeg()
    .toBuffer();

const sides = Promise.all([checkImage('white'), checkImage('grey')]);

/** A customer with checking, savings and a payee, and the calls that move their money. */
export const moneyCustomer = async (bank, checking = '50000.00', savings = '0.00') =>
  withMoneyCalls(await bank.customer({ checking, savings }));

export async function withMoneyCalls(user) {
  const payee = (await user.post('/payees', { kind: 'company', name: 'City Power', accountRef: 'A-1' })).body;
  const move = (fields, key = randomUUID()) =>
    user.post('/movements', { fromAccountId: user.checking.id, ...fields }, { 'idempotency-key': key });
  return {
    ...user,
    payee,
    transfer: (amount, more = {}, key?) =>
      move({ kind: 'transfer', toAccountId: user.savings.id, amount, ...more }, key),
    pay: (amount, more = {}, key?) => move({ kind: 'payment', payeeId: payee.id, amount, ...more }, key),
    async deposit(amount, more = {}, key = randomUUID()) {
      const [front, back] = await sides;
      const fields = { accountId: user.checking.id, amount, front, back, ...more };
      return user.post('/deposits', form(fields), { 'idempotency-key': key });
    },
    movement: async (id) => (await user.get(`/movements/${id}`)).body,
    /** `available/current` of each account, checking first. */
    balances: async () =>
      (await user.get('/accounts')).body.items.map((row) => `${row.availableBalance}/${row.currentBalance}`),
  };
}

/** The status of an item that was made, or the code of its refusal. */
export const outcome = async (request) => {
  const { status, body } = await request;
  return status < 300 ? body.status : body.code;
};

/** How often each outcome came of `count` requests sent at once. */
export async function inParallel(count, send) {
  const tally = {};
  for (const result of await Promise.all(Array.from({ length: count }, (_, index) => outcome(send(index)))))
    tally[result] = (tally[result] ?? 0) + 1;
  return tally;
}

/** Locks an account, as an open back-office transaction would. Returns the function that lets go of it. */
export async function holdAccount(bank, { id }) {
  const holder = await bank.pool().connect();
  await holder.query('begin');
  await holder.query('select from accounts where id = $1 for no key update', [id]);
  return () => holder.query('commit').then(() => holder.release());
}

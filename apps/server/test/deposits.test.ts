import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { useBank } from './support/bank';
import { checkImage, inParallel, moneyCustomer, outcome } from './support/money';

const bank = useBank();

const setStatus = (id, status) => bank.sql('update deposits set status = $2 where id = $1', id, status);

test.each([
  ['the command', (id, status) => bank.cli('deposit', id, status)],
  ['plain SQL', setStatus],
])('accepting through %s credits the account once, and only after review', async (_, advance) => {
  const user = await moneyCustomer(bank, '0.00');
  const { id } = (await user.deposit('4.35')).body;
  expect(await bank.cli('queue')).toContainEqual(expect.objectContaining({ id, type: 'deposit' }));
  await expect(advance(id, 'accepted')).rejects.toThrow('cannot go from submitted to accepted');
  await advance(id, 'under_review');
  await expect(advance(id, 'rejected')).rejects.toThrow('reason');
  expect((await user.balances())[0]).toBe('0.00/0.00');
  await Promise.all([1, 2, 3].map(() => advance(id, 'accepted')));
  expect((await user.balances())[0]).toBe('4.35/4.35');
  await expect(advance(id, 'under_review')).rejects.toThrow('cannot go from');
  await expect(bank.sql('update deposits set amount = 9 where id = $1', id)).rejects.toThrow(
    'Only the status',
  );
  await expect(
    bank.sql('update transactions set is_reversed = true where account_id = $1', user.checking.id),
  ).rejects.toThrow('belongs to a deposit');
});

test("a rejected deposit shows its reason and leaves the day's limit", async () => {
  await bank.setNow('2031-06-01T16:00Z');
  onTestFinished(() => bank.setNow());
  const user = await moneyCustomer(bank);
  await user.deposit('5000');
  const { id } = (await user.deposit('5000')).body;
  await bank.cli('deposit', id, 'under_review');
  await bank.cli('deposit', id, 'rejected', '--reason', 'Not signed');
  expect((await user.get('/deposits?limit=1')).body.items).toMatchObject([
    { id, rejectReason: 'Not signed' },
  ]);
  expect(await outcome(user.deposit('5000'))).toBe('submitted');
});

test('repeats and refusals store no second deposit and no stray file', async () => {
  const user = await moneyCustomer(bank);
  const before = (await bank.storedFiles()).length;
  expect(await inParallel(4, () => user.deposit('10', {}, 'once'))).toEqual({ submitted: 4 });
  expect(await outcome(user.deposit('10', { back: await checkImage('red') }, 'once'))).toBe(
    'idempotency_mismatch',
  );
  expect(await outcome(user.deposit('5000.01'))).toBe('deposit_limit');
  expect(await outcome(user.deposit('10', { back: Buffer.from('not an image') }))).toBe('image_type');
  expect(await outcome(user.deposit('10', { back: '' }))).toBe('image_missing');
  expect((await user.get('/deposits')).body.items).toHaveLength(1);
  expect(await bank.storedFiles()).toHaveLength(before + 2);
});

test('the back office saves both images, at most 1600 px long', async () => {
  const user = await moneyCustomer(bank);
  const { id } = (await user.deposit('10', { front: await checkImage('white', 2200) })).body;
  const folder = mkdtempSync(join(tmpdir(), 'checks-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { front, back } = await bank.cli('deposit', id, 'images', folder);
  expect(await sharp(front).metadata()).toMatchObject({ format: 'jpeg', width: 1600 });
  expect(await sharp(back).metadata()).toMatchObject({ format: 'jpeg', width: 44 });
});

test('the queue also lists card orders until they are mailed', async () => {
  const user = await moneyCustomer(bank);
  const card = await bank.cli('card', 'add', user.checking.id);
  await user.post(`/cards/${card.id}/reorder`, { reason: 'lost' });
  const orders = async () => (await bank.cli('queue')).filter(({ type }) => type === 'card-order');
  const [order] = await orders();
  expect(order).toMatchObject({ cardId: card.id, reason: 'lost', status: 'requested' });
  await bank.cli('card-order', order.id, 'mailed');
  expect(await orders()).toEqual([]);
});

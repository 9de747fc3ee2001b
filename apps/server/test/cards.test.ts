import { expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

async function withCard() {
  const user = await bank.customer({ checking: '100.00', credit: '0' });
  const card = await bank.cli('card', 'add', user.checking.id);
  return {
    user,
    card,
    reorder: (reason, headers?) => user.post(`/cards/${card.id}/reorder`, { reason }, headers),
    charge: () => bank.cli('card', 'charge', card.id, '--amount', '10', '--description', 'Books'),
  };
}

test('only an active card can be charged', async () => {
  const { user, card, reorder, charge } = await withCard();
  expect(await charge()).toMatchObject({ amount: '-10.00', status: 'pending' });
  await user.patch(`/cards/${card.id}`, { status: 'off' });
  await expect(charge()).rejects.toThrow('the card is off');
  await user.patch(`/cards/${card.id}`, { status: 'active' });
  await reorder('damaged');
  await expect(charge()).rejects.toThrow('the card is being replaced');
});

test.each(['lost', 'stolen'])(
  'mailing the order for a %s card closes it and issues one new card',
  async (reason) => {
    const { user, card, reorder } = await withCard();
    await bank.cli('user', 'set', user.username, '--address', '1 Confirmed Road');
    const { body: order } = await reorder(reason);
    await bank.cli('user', 'set', user.username, '--address', '2 Later Road');
    expect(await bank.cli('queue')).toContainEqual(
      expect.objectContaining({ id: order.id, detail: expect.stringContaining('to 1 Confirmed Road') }),
    );
    const mailed = await bank.cli('card-order', order.id, 'mailed');
    expect(mailed).toMatchObject({ status: 'mailed', mailingAddress: '1 Confirmed Road' });
    await bank.sql(`update card_orders set status = 'mailed' where id = $1`, order.id);
    const { items } = (await user.get('/cards')).body;
    expect(items).toMatchObject([
      { id: mailed.replacementId, status: 'active', accountId: card.accountId },
      { id: card.id, status: 'closed', orderStatus: 'mailed' },
    ]);
    expect(items[0].last4).not.toBe(card.last4);
  },
);

test('reorders at the same moment place one order, and a repeated key gets it again', async () => {
  const { reorder } = await withCard();
  const keyed = (key) => reorder('lost', { 'idempotency-key': key });
  const answers = await Promise.all(['0', '1', '2', '3'].map(keyed));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  const winner = answers.findIndex(({ status }) => status === 201);
  expect((await keyed(String(winner))).body.id).toBe(answers[winner].body.id);
});

test('plain SQL is held to the same rules', async () => {
  const { user, card } = await withCard();
  const setStatus = (status) => bank.sql('update cards set status = $1 where id = $2', status, card.id);
  const setOrder = (status) =>
    bank.sql('update card_orders set status = $1 where card_id = $2', status, card.id);
  await expect(setStatus('reorder_pending')).rejects.toThrow('insert a card order');
  await bank.sql(`insert into card_orders (card_id, reason) values ($1, 'lost')`, card.id);
  await expect(setStatus('active')).rejects.toThrow('already on order');
  await setOrder('mailed');
  await expect(setStatus('off')).rejects.toThrow('closed');
  await expect(setOrder('requested')).rejects.toThrow('already been mailed');
  await expect(bank.cli('card', 'add', user.credit.id)).rejects.toThrow('checking or savings');
});

test('a card expires at the end of its month, four years on', async () => {
  await bank.setNow('2028-02-10T12:00:00Z');
  const { checking } = await bank.customer({ checking: '0' });
  const card = await bank.cli('card', 'add', checking.id);
  await bank.setNow();
  expect(card.expiresOn).toBe('2032-02-29');
});

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { PASSWORD } from './support/operator';
import { startPushGateways } from './support/push-gateways';

const gateways = await startPushGateways();
afterAll(() => gateways.stop());
const bank = useBank(gateways.env);

const signInOn = (user, model) =>
  bank.signIn(user.username, PASSWORD, { 'x-app-platform': 'android', 'x-device-model': model });
const newSignIns = async (phone) => (await phone.get('/sessions')).body.newSignIns;
const refresh = ({ refreshToken }, headers?) => bank.http.post('/auth/refresh', { refreshToken }, headers);

describe('a new sign-in', () => {
  test('shows on each earlier phone until that phone answers for it', async () => {
    const owner = await bank.customer();
    const second = await signInOn(owner, 'Pixel 8');
    const third = await signInOn(owner, 'SM-S928B');
    expect((await newSignIns(owner)).map(({ model }) => model)).toEqual(['SM-S928B', 'Pixel 8']);
    expect(await newSignIns(third)).toEqual([]);

    const [{ id }] = await newSignIns(second);
    expect((await third.post(`/sessions/${id}/recognize`)).status).toBe(404);
    expect((await second.post(`/sessions/${id}/recognize`)).status).toBe(204);
    expect(await newSignIns(second)).toEqual([]);
    expect(await newSignIns(owner)).toHaveLength(2);

    await owner.delete(`/sessions/${id}`);
    expect(await newSignIns(owner)).toMatchObject([{ model: 'Pixel 8', active: true }]);
    expect((await third.get('/me')).status).toBe(401);
  });

  test('cannot hide by signing out again', async () => {
    const owner = await bank.customer();
    const { refreshToken } = await signInOn(owner, 'Pixel 8');
    await bank.http.post('/auth/logout', { refreshToken });
    const [seen] = await newSignIns(owner);
    expect(seen).toMatchObject({ model: 'Pixel 8', active: false });
    await owner.delete(`/sessions/${seen.id}`);
    expect(await newSignIns(owner)).toEqual([]);
  });

  test.each(['ios', 'android'])(
    'is pushed to %s without its own words, and is no alert',
    async (platform) => {
      const owner = await bank.customer();
      const token = randomBytes(32).toString('hex');
      await owner.post('/devices', { platform, token });
      await signInOn(owner, 'Call 555-0100');
      await bank.jobsDone();
      const words = {
        title: 'New sign-in',
        body: "Someone signed in to your account on an Android phone. If this wasn't you, open the app now.",
      };
      const target = { screen: 'home' };
      const body =
        platform === 'ios' ? { aps: { alert: words }, body: target } : { notification: words, data: target };
      expect(gateways.requestsFor(token)).toMatchObject([{ body }]);
      expect(await bank.cli('pushes', owner.username)).toEqual([]);
    },
  );
});

test('a sign-in from an older app gains its model once, in plain characters', async () => {
  const user = await bank.customer();
  await refresh(user, { 'x-device-model': `<b>Moto g(9)\t${'x'.repeat(50)}` });
  await refresh(user, { 'x-device-model': 'iPhone 17' });
  expect((await user.get('/sessions')).body.items).toMatchObject([
    { model: `b Moto g(9) ${'x'.repeat(27)}` },
  ]);
});

describe('ending sign-ins', () => {
  test("all the others end at once, and nobody else's", async () => {
    const [owner, stranger] = [await bank.customer(), await bank.customer()];
    const others = [await signInOn(owner, 'Pixel 8'), await signInOn(owner, 'Pixel 9')];
    expect((await owner.post('/sessions/end-others')).status).toBe(204);
    for (const other of others) expect((await other.get('/me')).status).toBe(401);
    expect((await owner.get('/sessions')).body).toMatchObject({ items: [{ current: true }], newSignIns: [] });
    expect((await stranger.get('/me')).status).toBe(200);
  });

  test("a token's hash ends its sign-in, even one rotated since, but cannot use it", async () => {
    const user = await bank.customer();
    const tokenHash = createHash('sha256').update(user.refreshToken).digest('hex');
    expect((await refresh({ refreshToken: tokenHash })).status).toBe(401);
    expect((await refresh(user)).status).toBe(200);
    expect((await bank.http.post('/auth/logout', { tokenHash })).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
  });

  test.each([
    ['a new password', 'credentials_changed', (name) => bank.cli('user', 'set', name, '--password', 'new')],
    ['a lock', 'credentials_changed', (name) => bank.cli('user', 'lock', name)],
    ['the bank', undefined, (name) => bank.cli('user', 'sign-out', name)],
    ['another phone', undefined, async (name) => (await bank.signIn(name)).post('/sessions/end-others')],
  ])('by %s gives the reason %s', async (_how, reason, end) => {
    const user = await bank.customer();
    await end(user.username);
    const { body } = await refresh(user);
    expect([body.code, body.reason]).toEqual(['session_revoked', reason]);
  });
});

test('a payee counts as paid on every phone, until any of its details changes', async () => {
  const user = await bank.customer({ checking: '100.00' });
  const other = await bank.signIn(user.username);
  const { body: payee } = await user.post('/payees', {
    kind: 'person',
    name: 'Ada',
    email: 'ada@example.com',
  });
  const payment = { kind: 'payment', fromAccountId: user.checking.id, payeeId: payee.id };
  const pay = (amount) =>
    user.post('/movements', { ...payment, amount }, { 'idempotency-key': randomUUID() });
  const edit = (changes) => user.patch(`/payees/${payee.id}`, changes);
  const paidBefore = async () => (await other.get('/payees')).body.items[0].paidBefore;

  await edit({ paidBefore: true });
  expect((await pay('500.00')).status).toBe(422);
  expect(await paidBefore()).toBe(false);
  for (const change of [{ email: 'thief@example.com' }, { phone: '(212) 555-0142' }, { name: 'Eve' }]) {
    await pay('1.00');
    await edit({ kind: 'person' });
    expect(await paidBefore()).toBe(true);
    await edit(change);
    expect(await paidBefore()).toBe(false);
  }
});

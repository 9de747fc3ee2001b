import { randomBytes } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { readPushSettings } from '../src/features/alerts/senders/settings';
import { startServer } from '../src/server';
import { useBank } from './support/bank';
import { apnsError, fcmError, startPushGateways } from './support/push-gateways';

const gateways = await startPushGateways();
afterAll(() => gateways.stop());
const bank = useBank(gateways.env);

const newToken = () => randomBytes(32).toString('hex');

/** A customer with 120.00, an alert at 100.00 and a registered phone. */
async function watching(platform) {
  const user = await bank.customer({ checking: '120.00' });
  const token = newToken();
  await user.post('/alerts', { accountId: user.checking.id, threshold: '100.00' });
  expect((await user.post('/devices', { platform, token })).status).toBe(201);
  const insert = (amount) =>
    bank.sql(
      `insert into transactions (account_id, amount, description) values ($1, $2, 'By SQL')`,
      user.checking.id,
      amount,
    );
  return {
    user,
    token,
    insert,
    post: (amount) => insert(amount).then(bank.jobsDone),
    requests: () => gateways.requestsFor(token),
    pushes: () => bank.cli('pushes', user.username),
    isRegistered: async () => (await bank.sql('select from push_tokens where token = $1', token)).length > 0,
  };
}

const secondsToRetry = async () =>
  (
    await bank.sql(
      `select extract(epoch from due_at - now())::float s from push_deliveries where state = 'pending'`,
    )
  )[0].s;

async function skipTheWait() {
  await bank.sql(`update push_deliveries set due_at = now() where state = 'pending'`);
  await bank.jobsDone();
}

describe.each(['ios', 'android'])('%s', (platform) => {
  const pick = (ios, android) => (platform === 'ios' ? ios : android);

  test('acceptance 10: Alert firing', async () => {
    const { user, post, requests, pushes } = await watching(platform);
    await post('-30.00');
    expect(requests()).toHaveLength(1);
    await post('-5.00');
    expect(requests()).toHaveLength(1);
    expect((await user.get('/alerts')).body.items[0].lastFiredAt).toEqual(expect.any(String));

    const [push] = await pushes();
    expect(push).toMatchObject({ state: 'sent', deliveries: [{ platform, state: 'sent', attempts: 1 }] });
    const { id: accountId, last4 } = user.checking;
    const words = {
      title: 'Balance alert',
      body: `Checking •••• ${last4} has fallen below the amount you set.`,
    };
    const [{ token, headers, body }] = requests();
    if (platform === 'ios') {
      expect(headers).toMatchObject({ 'apns-push-type': 'alert', 'apns-collapse-id': push.id });
      expect(body).toEqual({ aps: { alert: words, sound: 'default' }, body: { accountId } });
    } else {
      const android = {
        priority: 'HIGH',
        ttl: '86400s',
        notification: { channel_id: 'alerts', tag: push.id },
      };
      expect(body).toEqual({ token, notification: words, data: { accountId }, android });
    }
  });

  test('a busy or silent gateway is tried again after longer and longer waits, across a restart', async () => {
    const { token, post, requests, pushes } = await watching(platform);
    const busy = pick(apnsError(503, 'ServiceUnavailable'), fcmError(503, 'UNAVAILABLE', 'UNAVAILABLE'));
    gateways.script(token, busy, { hangUp: true });
    await post('-30.00');
    expect(await pushes()).toMatchObject([{ state: 'pending', deliveries: [{ attempts: 1 }] }]);
    expect(await secondsToRetry()).toBeLessThanOrEqual(10);
    await skipTheWait();
    expect(await secondsToRetry()).toBeGreaterThan(10);
    expect(requests()).toHaveLength(2);
    await bank.restart(() => bank.sql(`update push_deliveries set due_at = now() where state = 'pending'`));
    await bank.jobsDone();
    expect(requests()).toHaveLength(3);
    expect(await pushes()).toMatchObject([{ state: 'sent' }]);
  });

  const badToken = { fieldViolations: [{ field: 'message.token' }] };
  test.each([
    [
      'an uninstalled app',
      pick(apnsError(410, 'Unregistered'), fcmError(404, 'NOT_FOUND', 'UNREGISTERED')),
      'dropped',
    ],
    [
      'a bad token',
      pick(apnsError(400, 'BadDeviceToken'), fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', badToken)),
      'dropped',
    ],
    [
      'a refused push',
      pick(apnsError(400, 'TopicDisallowed'), fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT')),
      'failed',
    ],
  ])('%s is not tried again, and only a dead token is dropped', async (_, answer, state) => {
    const { token, post, requests, pushes, isRegistered } = await watching(platform);
    gateways.script(token, answer);
    await post('-30.00');
    await skipTheWait();
    expect(requests()).toHaveLength(1);
    expect(await pushes()).toMatchObject([{ state }]);
    expect(await isRegistered()).toBe(state === 'failed');
  });

  test('credentials that have lapsed are renewed', async () => {
    const { token, post, pushes } = await watching(platform);
    if (platform === 'ios') gateways.script(token, apnsError(403, 'ExpiredProviderToken'));
    else gateways.revokeAccessTokens();
    await post('-30.00');
    await skipTheWait();
    // Of two servers, neither, one or both may hold a lapsed access token, and each finds out for itself.
    const isShared = platform === 'android' && process.env.SEVERAL_SERVERS;
    if (isShared) await skipTheWait().then(() => bank.restart());
    const attempts = expect.toBeOneOf(isShared ? [1, 2, 3] : [2]);
    expect(await pushes()).toMatchObject([{ state: 'sent', deliveries: [{ attempts }] }]);
  });
});

test('Retry-After is honored, and a push is given up after a day', async () => {
  const { token, post, requests, pushes } = await watching('android');
  const tooMany = fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED');
  gateways.script(token, { ...tooMany, headers: { 'retry-after': '900' } });
  await post('-30.00');
  expect(await secondsToRetry()).toBeGreaterThan(800);
  await bank.sql(`update pushes set created_at = created_at - interval '25 hours'`);
  await skipTheWait();
  expect(requests()).toHaveLength(1);
  expect(await pushes()).toMatchObject([{ state: 'failed', deliveries: [{ detail: '429 QUOTA_EXCEEDED' }] }]);
});

test('one phone failing does not send to the other twice', async () => {
  const { user, post, requests } = await watching('ios');
  const token = newToken();
  await (await bank.signIn(user.username)).post('/devices', { platform: 'android', token });
  gateways.script(token, fcmError(500, 'INTERNAL', 'INTERNAL'));
  await post('-30.00');
  await skipTheWait();
  const alerts = requests().filter((request) => !JSON.stringify(request).includes('New sign-in'));
  expect([alerts.length, gateways.requestsFor(token).length]).toEqual([1, 2]);
});

const ageJobLock = () =>
  bank.sql(
    `update graphile_worker._private_jobs set locked_at = now() - interval '6 minutes', locked_by = 'killed'
     where key like 'push %'`,
  );

test('a push that one server is sending is left alone by another', async () => {
  const { token, insert, requests, pushes } = await watching('ios');
  let accept;
  gateways.script(token, new Promise((resolve) => (accept = resolve)));
  await insert('-30.00');
  await expect.poll(requests, { timeout: 10_000 }).toHaveLength(1);
  // The send is so slow that its job passes for abandoned, and a server that starts frees it.
  await ageJobLock();
  const second = await startServer({ ...bank.env(), LOG_LEVEL: 'silent' });
  await bank.untilWaiting(1);
  accept({ status: 200 });
  await bank.jobsDone();
  await second.stop();
  expect(requests()).toHaveLength(1);
  expect(await pushes()).toMatchObject([{ state: 'sent' }]);
});

test('a push whose job is locked by a killed server is sent by the next', async () => {
  const { insert, requests } = await watching('android');
  await bank.restart(async () => {
    await insert('-30.00');
    await ageJobLock();
  });
  await bank.jobsDone();
  expect(requests()).toHaveLength(1);
});

describe('a token belongs to one sign-in', () => {
  test.each([
    ['signing out', (user) => user.post('/auth/logout', { refreshToken: user.refreshToken })],
    ['a new password', (user) => bank.cli('user', 'set', user.username, '--password', 'another horse')],
  ])('%s drops it, and stops a push that waits', async (_, end) => {
    const { user, token, post, requests, pushes, isRegistered } = await watching('ios');
    gateways.script(token, apnsError(503, 'ServiceUnavailable'));
    await post('-30.00');
    await end(user);
    expect(await isRegistered()).toBe(false);
    await skipTheWait();
    expect(requests()).toHaveLength(1);
    expect(await pushes()).toMatchObject([{ state: 'dropped' }]);
  });

  test('a phone that changes hands hears only its new user, whose old token goes', async () => {
    const [first, second] = [await watching('ios'), await watching('ios')];
    await second.user.post('/devices', { platform: 'ios', token: first.token });
    await first.post('-30.00');
    await second.post('-30.00');
    expect(first.requests()).toMatchObject([{ body: { body: { accountId: second.user.checking.id } } }]);
    expect(await second.isRegistered()).toBe(false);
  });
});

test('incomplete or unusable settings are named', () => {
  const { APNS_KEY_FILE, APNS_CA_FILE } = gateways.env;
  expect(readPushSettings({})).toEqual({});
  expect(() => readPushSettings({ APNS_KEY_FILE })).toThrow('APNS_KEY_ID: is not set');
  expect(() => readPushSettings({ ...gateways.env, APNS_KEY_FILE: APNS_CA_FILE })).toThrow(
    "APNS_KEY_FILE: must be the path of Apple's .p8 key",
  );
  expect(() => readPushSettings({ FCM_CREDENTIALS_FILE: APNS_KEY_FILE })).toThrow(
    "FCM_CREDENTIALS_FILE: must be the path of a service account's JSON key",
  );
});

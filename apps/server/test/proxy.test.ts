import { beforeEach, expect, test } from 'vitest';
import { useBank } from './support/bank';
import { PASSWORD } from './support/operator';

const bank = useBank({ RATE_LIMIT_PER_MINUTE: '3' });
let minute = 0;
beforeEach(() => bank.setNow(Date.UTC(2027, 0, 4, 10, minute++)));

async function statusOf(username, forwardedFor?) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return (await bank.http.post('/auth/login', { username, password: PASSWORD }, headers)).status;
}

test.each([
  ['one address', () => '203.0.113.7', '203.0.113.8'],
  ['made-up addresses before its own', (n) => `198.51.100.${n}, 10.0.0.7`, '198.51.100.1'],
  ['a new port each time', (n) => `203.0.113.7:5000${n}`, '203.0.113.8:50001'],
  ['one IPv6 network', (n) => `2001:db8:0:7::${n}`, '2001:db8:0:8::1'],
])('behind a proxy, a caller with %s uses up only its own sign-ins', async (_name, addressOf, neighbor) => {
  const { username } = await bank.customer();
  const statuses = await Promise.all([1, 2, 3, 4].map((n) => statusOf(`guess-${n}`, addressOf(n))));
  expect(statuses.sort()).toEqual([401, 401, 401, 429]);
  expect(await statusOf(username, neighbor)).toBe(200);
});

test('a proxy that passes no address on does not make one caller of everyone', async () => {
  const { username, refreshToken } = await bank.customer();
  expect((await Promise.all([1, 2, 3, 4].map(() => statusOf('guess')))).sort()).toEqual([401, 401, 401, 429]);
  expect(await statusOf(username)).toBe(200);
  expect((await bank.http.post('/auth/refresh', { refreshToken })).status).toBe(200);
});

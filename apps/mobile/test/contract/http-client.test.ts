import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { useBank } from '../../../server/test/support/bank';
import { httpClientAt } from './clients';

/** Like the phone's own download, it says nothing of why it failed. */
async function exported(api, query) {
  let text;
  const into = async ({ url, headers, signal }) => {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error('Unable to download');
    text = await response.text();
  };
  await api.call('GET /transactions/export', { query: { format: 'csv', ...query }, into });
  return text;
}

describe('against the real server', () => {
  const bank = useBank();

  test('calls that are refused an old access token share one refresh', async () => {
    const user = await bank.customer();
    const api = httpClientAt(bank.url(), { ...user, accessToken: 'lapsed' });
    const answers = await Promise.all([api.call('GET /me'), api.call('GET /me'), api.call('GET /me')]);
    expect(answers.map(({ id }) => id)).toEqual(Array(3).fill(user.userId));
    expect(await bank.sql('select generation from sessions where user_id = $1', user.userId)).toEqual([
      { generation: 1 },
    ]);
    expect(api.held.tokens.refreshToken).not.toBe(user.refreshToken);
  });

  test("a download into a file refreshes its token, keeps its filter, and is refused in the bank's words", async () => {
    const user = await bank.customer({ checking: '5.00' });
    await bank.post(user.checking, '-1.00', 'Café & co');
    const api = httpClientAt(bank.url(), { ...user, accessToken: 'lapsed' });
    expect((await exported(api, { q: 'café &' })).match(/Café & co|Opening/g)).toEqual(['Café & co']);
    await expect(exported(api, { from: 'May' })).rejects.toMatchObject({
      status: 400,
      body: { field: 'from' },
    });
  });

  test('a refused refresh ends the sign-in', async () => {
    const user = await bank.customer();
    await bank.cli('user', 'sign-out', user.username);
    await expect(httpClientAt(bank.url(), user).call('GET /me')).rejects.toMatchObject({
      code: 'session_revoked',
      endsSignIn: true,
    });
  });
});

describe('against a faulty network', () => {
  async function clientOf(answer) {
    const server = createServer(answer).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => void server.close().closeAllConnections());
    const tokens = { accessToken: 'a', refreshToken: 'r', userId: 'u' };
    return { server, api: httpClientAt(`http://127.0.0.1:${server.address().port}`, tokens) };
  }
  const json = (response, status, code) =>
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify({ code, message: code }));

  afterEach(() => vi.useRealTimers());

  test('a silent server counts as offline after 15 s', async () => {
    const { api, server } = await clientOf(() => {});
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    let failure;
    const call = api.call('GET /me').catch((error) => (failure = error));
    await once(server, 'request');
    await vi.advanceTimersByTimeAsync(14_900);
    expect(failure).toBeUndefined();
    await vi.advanceTimersByTimeAsync(100);
    await call;
    expect(failure).toMatchObject({ kind: 'network', outcomeUnknown: true });
  });

  test.each([200, 401, 502])(
    "a portal's or proxy's page with status %i counts as offline",
    async (status) => {
      const { api } = await clientOf((_request, response) =>
        response.writeHead(status, { 'content-type': 'text/html' }).end('<p>'),
      );
      await expect(api.call('GET /me')).rejects.toMatchObject({ kind: 'network', endsSignIn: false });
    },
  );

  test('a download that fails by itself is not fetched into memory instead', async () => {
    const { api } = await clientOf((_request, response) => response.write(Buffer.alloc(200_000)));
    const into = () => Promise.reject(new Error('No space'));
    await expect(api.call('GET /transactions/export', { into })).rejects.toThrow('No space');
  });

  test('a download that stops moving counts as offline', async () => {
    const { api, server } = await clientOf((_request, response) => response.write('Date'));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const failure = exported(api).catch((error) => error);
    await once(server, 'request');
    await vi.advanceTimersByTimeAsync(15_000);
    expect(await failure).toMatchObject({ kind: 'network' });
  });

  test('a refresh that gets no answer keeps the sign-in', async () => {
    const { api } = await clientOf((request, response) =>
      request.url === '/auth/refresh' ? request.socket.destroy() : json(response, 401, 'session_expired'),
    );
    await expect(api.call('GET /me')).rejects.toMatchObject({ kind: 'network', endsSignIn: false });
    expect(api.held.tokens.refreshToken).toBe('r');
  });
});

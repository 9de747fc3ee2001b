import { isBelowMinimum, isOlder, isVersion } from '@bank/contract/versions';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { readPolicy, OPEN_POLICY } from '../../mobile/src/features/update-gate/domain/policy';
import { PASSWORD } from './support/operator';
import { useBank } from './support/bank';

const bank = useBank();

const app = (version, platform = 'ios') => ({ 'x-app-version': version, 'x-app-platform': platform });
const config = async (platform, version = '1.0.0') =>
  (await bank.http.get('/config', platform && app(version, platform))).body;
const minimums = async () =>
  (await Promise.all(['ios', 'android'].map((name) => config(name)))).map(({ minVersion }) => minVersion);
/** 401 is the answer to a version that got past the gate. */
const status = async (...client) => (await bank.http.get('/accounts', app(...client))).status;
const becomes = (expected, ...client) =>
  expect.poll(() => status(...client), { timeout: 5000 }).toBe(expected);
const refusedBelow = async () => (await bank.http.get('/accounts', app('0.0.1'))).body.minVersion;

/** Asks twice, to hear from both servers when there are two. */
const enforces = (minVersion) =>
  expect
    .poll(async () => [await refusedBelow(), await refusedBelow()], { timeout: 5000 })
    .toEqual([minVersion, minVersion]);

beforeEach(async () => {
  await bank.setNow('2030-03-01T12:00:00Z');
  const unscheduled = 'scheduled_min_version = null, scheduled_from = null';
  await bank.sql(
    `update app_config set min_version = '0.0.0', latest_version = '5.0.0', message = null, ${unscheduled}`,
  );
  await bank.sql(`update app_platforms set min_version = null, latest_version = null, ${unscheduled}`);
  await bank.sql('update sessions set revoked_at = now()');
});

describe('the server', () => {
  test("gives the policy for the caller's platform, with the bank's clock", async () => {
    await bank.cli('min-version', '2.0.0', '--message', 'Please <b>update</b>');
    await bank.cli('min-version', '3.0.0', '--platform', 'android');
    await bank.cli('min-version', '1.0.0', '--platform', 'ios');
    await bank.cli(
      'app-config',
      '--support-phone',
      '+1 800 555 0142',
      '--support-url',
      'https://bank.example',
    );
    await bank.cli(
      'app-config',
      '--platform',
      'android',
      '--store-url',
      'https://store.example/app',
      '--min-os',
      '10',
    );
    expect(await config('android')).toEqual({
      minVersion: '3.0.0',
      latestVersion: '5.0.0',
      upcoming: null,
      message: 'Please <b>update</b>',
      storeUrl: 'https://store.example/app',
      minOsVersion: '10',
      bankName: expect.any(String),
      limits: expect.any(Object),
      supportPhone: '+1 800 555 0142',
      supportUrl: 'https://bank.example',
      timeZone: 'America/New_York',
      now: '2030-03-01T12:00:00.000Z',
    });
    for (const platform of ['ios', 'toaster', undefined])
      expect(await config(platform)).toMatchObject({ minVersion: '2.0.0', storeUrl: null });
  });

  test('follows a plain SQL update within 5 seconds, and refuses an old app before doing any work', async () => {
    const user = await bank.customer();
    await bank.sql("update app_config set min_version = '3.37.0'");
    await enforces('3.37.0');
    const old = app('3.36.0');
    const refused = await user.post('/tags', { name: 'Travel' }, old);
    expect(refused).toMatchObject({ status: 426, body: { code: 'update_required', minVersion: '3.37.0' } });
    expect(refused.headers.get('cache-control')).toBe('no-store');
    expect((await user.post('/tags', '{not json', old)).status).toBe(426);
    expect(
      (await bank.http.post('/auth/login', { username: user.username, password: 'wrong' }, old)).status,
    ).toBe(426);
    expect((await bank.http.post('/auth/refresh', { refreshToken: user.refreshToken }, old)).status).toBe(
      426,
    );
    expect(await bank.sql('select from tags union all select from sign_in_failures')).toEqual([]);

    for (const headers of [app('3.37.0'), app('3.100.0'), app('nightly'), {}])
      expect((await user.get('/accounts', headers)).status).toBe(200);
    expect((await user.get('/accounts', { 'x-app-version': '3.36.0' })).status).toBe(426);
    for (const path of ['/health', '/config?again'])
      expect((await bank.http.get(path, old)).status).toBe(200);
    expect((await bank.http.post('/auth/logout', { refreshToken: user.refreshToken }, old)).status).toBe(204);

    await bank.sql("update app_config set min_version = '3.36.0'");
    await becomes(401, '3.36.0');
  });

  test('a policy that cannot be read blocks no current app, and lets no retired one back in', async () => {
    await bank.cli('min-version', '3.0.0');
    await enforces('3.0.0');
    await bank.sql('alter view version_policies rename to mislaid');
    try {
      const failedToRead = async () => {
        expect([await status('3.0.0'), await status('2.0.0')]).toEqual([401, 426]);
        return bank.logs.some((line) => line.includes('could not read the minimum'));
      };
      await expect.poll(failedToRead, { timeout: 5000 }).toBe(true);
      expect(await status('2.0.0')).toBe(426);
      await bank.jobsDone();
      await bank.restart();
      expect(await status('3.0.0')).toBe(401);
    } finally {
      await bank.sql('alter view mislaid rename to version_policies');
    }
  });

  test('a read that hangs does not hang the request', async () => {
    await bank.jobsDone();
    await bank.restart();
    const holder = await bank.pool().connect();
    await holder.query('begin; lock table app_platforms');
    try {
      expect(await status('3.0.0')).toBe(401);
    } finally {
      await holder.query('rollback');
      holder.release();
    }
  });
});

describe('a scheduled minimum', () => {
  const comeDue = async () => {
    await bank.cli('min-version', '4.0.0', '--from', '2030-03-15');
    await bank.setNow('2030-03-15T04:00:00Z');
  };

  test("is announced, then in force from its first instant in the bank's zone", async () => {
    await bank.cli('min-version', '4.0.0', '--from', '2030-03-15');
    await bank.setNow('2030-03-15T03:59:59Z');
    expect(await config('ios')).toMatchObject({
      minVersion: '0.0.0',
      upcoming: { minVersion: '4.0.0', from: '2030-03-15T04:00:00.000Z' },
    });
    await bank.setNow('2030-03-15T04:00:00Z');
    expect(await config('ios')).toMatchObject({ minVersion: '4.0.0', upcoming: null });
    await enforces('4.0.0');
    await bank.runJob('promote_due_minimums');
    expect(await bank.sql('select min_version, scheduled_from from app_config')).toEqual([
      { min_version: '4.0.0', scheduled_from: null },
    ]);
  });

  test.each([
    ['the command', () => bank.cli('min-version', '0.0.0')],
    ['plain SQL', () => bank.sql("update app_config set min_version = '0.0.0'")],
  ])('is undone by lowering the minimum with %s', async (_, lower) => {
    await comeDue();
    await lower();
    await bank.runJob('promote_due_minimums');
    expect(await minimums()).toEqual(['0.0.0', '0.0.0']);
  });

  test('stays in force when the next one is announced or the message changes', async () => {
    await comeDue();
    await bank.sql("update app_config set message = 'Hello'");
    await bank.sql("update app_config set scheduled_min_version = '5.0.0', scheduled_from = '2031-01-01Z'");
    expect(await config('ios')).toMatchObject({ minVersion: '4.0.0', upcoming: { minVersion: '5.0.0' } });
  });

  test('of two, a caller is told of the first that would stop it, and either can be withdrawn', async () => {
    await bank.cli('min-version', '4.0.0', '--from', '2030-03-20T09:00+02:00');
    await bank.cli('min-version', '3.0.0', '--from', '2030-03-05 09:00', '--platform', 'ios');
    expect((await config('ios', '2.0.0')).upcoming).toEqual({
      minVersion: '3.0.0',
      from: '2030-03-05T14:00:00.000Z',
    });
    expect((await config('ios', '3.5.0')).upcoming).toEqual({
      minVersion: '4.0.0',
      from: '2030-03-20T07:00:00.000Z',
    });
    await bank.cli('unschedule');
    expect((await config('android')).upcoming).toBeNull();
    await bank.cli('unschedule', '--platform', 'ios');
    expect((await config('ios')).upcoming).toBeNull();
  });
});

describe('the back office', () => {
  test('counts active sign-ins by version, and says how many a minimum would block', async () => {
    const { username } = await bank.customer();
    await becomes(401, '0.0.1');
    const signIn = (...client) => bank.signIn(username, PASSWORD, app(...client));
    for (const client of [['3.9.0'], ['3.9.0'], ['3.10.0'], ['3.2.0', 'android']]) await signIn(...client);
    await bank.http.post('/auth/logout', { refreshToken: (await signIn('1.0.0')).refreshToken });

    const { stdout } = await bank.run('min-version', '3.10.0', '--dry-run', '--message', 'Unsent');
    expect(stdout).toContain('3.10.0 would block 3 of 5 active sign-ins. Nothing was changed.');
    expect(await config('ios')).toMatchObject({ minVersion: '0.0.0', message: null });
    expect(await bank.cli('min-version', 'v3.10.0', '--platform', 'iOS')).toMatchObject({
      blocked: 2,
      platforms: [
        { platform: 'android', minVersion: '0.0.0' },
        { platform: 'ios', minVersion: '3.10.0' },
        { platform: 'web' },
      ],
    });
    expect((await bank.cli('versions')).signIns).toEqual([
      { platform: 'ios', version: '3.10.0', signIns: 1, blocked: false },
      { platform: 'ios', version: '3.9.0', signIns: 2, blocked: true },
      { platform: 'android', version: '3.2.0', signIns: 1, blocked: false },
      { platform: null, version: null, signIns: 1, blocked: false },
    ]);
  });

  test('a minimum that a store does not offer needs --force, and lowering one never does', async () => {
    await bank.cli('latest-version', '6.0.0', '--platform', 'ios');
    await expect(bank.cli('min-version', '6.0.0')).rejects.toThrow(
      'latest published version for android (5.0.0)',
    );
    await expect(bank.cli('min-version', '6.0.0', '--from', '2031-01-01')).rejects.toThrow('--force');
    await bank.cli('min-version', '6.0.0', '--platform', 'ios');
    expect(await minimums()).toEqual(['6.0.0', '0.0.0']);
    await bank.cli('min-version', '9.0.0', '--force');
    await bank.cli('min-version', '8.0.0');
    expect(await minimums()).toEqual(['8.0.0', '8.0.0']);
  });

  test.each([
    [['min-version', '3.37'], 'Give three numbers'],
    [['min-version', '1.0.0', '--from', '2030-02-30'], 'Give a real day'],
    [['min-version', '1.0.0', '--from', '2020-03-15'], 'is in the past'],
    [['min-version', '1.0.0', '--from', '2020-03-15T09:00Z', '--force', '--dry-run'], 'is in the past'],
    [['min-version', '1.0.0', '--platform', 'palm'], 'Choose from ios'],
    [['app-config', '--support-url', 'http://bank.example'], 'https://'],
    [['app-config', '--min-os', '17'], 'need --platform'],
  ])('%j is refused with the reason', async (args, reason) => {
    await expect(bank.cli(...args)).rejects.toThrow(reason);
  });
});

describe('the database', () => {
  test.each([
    ["update app_config set min_version = '3.37'", 'must_be_like_3_37_0'],
    ['update app_config set min_version = null', 'not-null'],
    ["update app_platforms set latest_version = 'soon'", 'must_be_like_3_37_0'],
    ["update app_config set scheduled_min_version = '4.0.0'", 'schedule_needs_version_and_date'],
    ["update app_platforms set store_url = 'javascript:void(0)'", 'must_start_with_https'],
    ['delete from app_config', 'cannot be removed'],
  ])('refuses: %s', async (statement, reason) => {
    await expect(bank.sql(statement)).rejects.toThrow(reason);
  });

  test('keeps a history of changes, whoever makes them', async () => {
    await bank.sql("update app_config set min_version = '2.0.0'");
    await bank.cli('min-version', '3.0.0', '--platform', 'ios');
    await bank.cli('min-version', '3.0.0', '--platform', 'ios');
    expect((await bank.cli('versions', '--history')).slice(-2)).toMatchObject([
      {
        platform: null,
        setting: 'min_version',
        oldValue: '0.0.0',
        newValue: '2.0.0',
        changedBy: expect.any(String),
      },
      {
        platform: 'ios',
        setting: 'min_version',
        oldValue: null,
        newValue: '3.0.0',
        changedAt: '2030-03-01T12:00:00.000Z',
      },
    ]);
  });
});

describe('the app, the server and the database agree', () => {
  const number = fc.constantFrom('0', '1', '9', '10', '999999999');
  const identifiers = (from) =>
    fc.array(fc.constantFrom(...from), { maxLength: 3 }).map((parts) => parts.join('.'));
  const release = fc.oneof(
    fc.constant('1.0.0'),
    fc.tuple(number, number, number).map((parts) => parts.join('.')),
  );
  const version = fc
    .tuple(
      release,
      identifiers(['0', '2', '10', '1a', 'a', 'B', 'a-b', '-', 'x']),
      identifiers(['007', 'a-b']),
    )
    .map(([numbers, pre, build]) => numbers + (pre && `-${pre}`) + (build && `+${build}`));
  const nearMiss = fc
    .tuple(
      version,
      fc.nat(20),
      fc.nat(1),
      fc.constantFrom('', '0', '.', '-', '+', 'v', ' ', '\n', 'é', '٣', 'z'.repeat(50)),
    )
    .map(([text, at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));

  test('on what a version is', async () => {
    const agree = async (text) => {
      const stored = await bank.sql('select $1::semver', text).then(
        () => true,
        (error) => (error.code === '23514' ? false : error),
      );
      expect([stored, readPolicy({ minVersion: text }, OPEN_POLICY, 0) !== undefined]).toEqual([
        isVersion(text),
        isVersion(text),
      ]);
    };
    await fc.assert(fc.asyncProperty(nearMiss, agree), { seed: 5, numRuns: 150 });
  });

  test('on which of two is older', async () => {
    const pairs = fc.sample(fc.tuple(version, version), { seed: 5, numRuns: 3000 });
    const rows = await bank.sql(
      'select version_key(a) < version_key(b) as older from unnest($1::text[], $2::text[]) as pair(a, b)',
      pairs.map(([a]) => a),
      pairs.map(([, b]) => b),
    );
    expect(pairs.filter(([a, b], index) => rows[index].older !== isOlder(a, b))).toEqual([]);
  });

  test('on who is blocked', async () => {
    await bank.sql("update app_config set min_version = '1.0.0-a.2'");
    await bank.sql("update app_platforms set min_version = '1.0.0-a.10+007' where platform = 'ios'");
    await enforces('1.0.0-a.10+007');
    const { minVersion } = readPolicy(await config('ios'), OPEN_POLICY, 0);
    const agree = async (installed) =>
      (await status(installed)) === (isBelowMinimum(installed, minVersion) ? 426 : 401);
    await fc.assert(fc.asyncProperty(version, agree), { seed: 5, numRuns: 100 });
  });
});

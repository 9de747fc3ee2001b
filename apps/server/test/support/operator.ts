import { randomUUID } from 'node:crypto';
import { runBank } from '../../src/back-office/run';
import { httpClient } from './http';

export const PASSWORD = 'correct horse';

/** Tests run these by the thousand, and a new connection costs more than one of them does. */
const EVERYDAY_COMMANDS = ['user', 'account', 'post', 'settle', 'movement', 'deposit', 'card', 'queue'];

/** The bank's side of a running server, for every test layer and the benchmarks. */
export function operator({ url, env, pool, db }) {
  const run = async (...args) => {
    const printed = { stdout: '', stderr: '' };
    const output = {
      writeOut: (text) => (printed.stdout += text),
      writeErr: (text) => (printed.stderr += text),
    };
    const lent = EVERYDAY_COMMANDS.includes(args[1]) ? db?.() : undefined;
    return { code: await runBank(args.map(String), env(), output, lent), ...printed };
  };
  const cli = async (...args) => {
    const { code, stdout, stderr } = await run('--json', ...args);
    if (code !== 0) throw new Error(stderr);
    return JSON.parse(stdout);
  };
  const http = httpClient(url);
  const signIn = async (username, password = PASSWORD, headers = {}) => {
    const { body: tokens } = await http.post('/auth/login', { username, password }, headers);
    return { ...tokens, ...httpClient(url, { ...headers, authorization: `Bearer ${tokens.accessToken}` }) };
  };
  return {
    /** Calls with no token. */
    http,
    /** A back-office command: `run` gives its code and output, `cli` its JSON result or an error. */
    run,
    cli,
    signIn,
    sql: async (text, ...values) => (await pool().query(text, values)).rows,
    /** A new signed-in user with bank accounts, as in `customer({ checking: '200.00' })`. */
    async customer(balances = {}) {
      const username = `user-${randomUUID().slice(0, 8)}`;
      await cli(
        'user',
        'add',
        username,
        '--password',
        PASSWORD,
        '--name',
        'Test Customer',
        '--address',
        '1 Elm St',
      );
      const accounts = {};
      for (const [type, balance] of Object.entries(balances)) {
        accounts[type] = await cli('account', 'add', username, '--type', type, `--balance=${balance}`);
      }
      return { username, password: PASSWORD, ...accounts, ...(await signIn(username)) };
    },
    /** Posts a bank transaction, as in `post(account, '-4.35', 'Coffee', '--pending')`. */
    post: (account, amount, description, ...flags) =>
      cli('post', account.id, `--amount=${amount}`, '--description', description, ...flags),
    /** Stops the bank's clock at an instant, or restores it. */
    async setNow(instant?) {
      const now = instant ? `timestamptz ''${new Date(instant).toISOString()}''` : 'now()';
      await pool().query(
        `create or replace function bank_now() returns timestamptz language sql stable as 'select ${now}'`,
      );
    },
  };
}

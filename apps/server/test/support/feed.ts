import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hashSync } from '@node-rs/bcrypt';
import { afterAll } from 'vitest';
import { withMoneyCalls } from './money';
import { PASSWORD } from './operator';

export const HEADERS = {
  customers: 'customer_id,username,name,address,enrolled,password_hash',
  accounts: 'account_id,customer_id,type,nickname,number,opened_on,opening_balance,closed_on',
  transactions: 'transaction_id,account_id,date,amount,description,status,pending_id,reference',
  cards: 'card_id,account_id,last4,expires_on,closed',
  statements: 'account_id,month,path',
  balances: 'account_id,date,balance',
};

export const hashOf = (password) => hashSync(password, 4);

export const counts = (added, changed, unchanged) => ({ added, changed, unchanged });

/** The core system's side of a bank: it writes files, and sends them. */
export function useCore(bank) {
  const folder = mkdtempSync(join(tmpdir(), 'bank-core-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  const write = (content, name = `${randomUUID()}.csv`) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const file = (kind, lines) => write([HEADERS[kind], ...lines].join('\n'));

  /** Gives its own meaning to `@` in a line, so that tests can share a database and still write short ids. */
  function branch() {
    const prefix = randomUUID().slice(0, 8);
    const ownFile = (kind, lines) =>
      file(
        kind,
        lines.map((line) => line.replaceAll('@', prefix)),
      );
    return {
      prefix,
      file: ownFile,
      send: (kind, lines, ...flags) => bank.cli('import', kind, ownFile(kind, lines), ...flags),
      /** The exit code, and what it said line by line. */
      async attempt(kind, lines, ...flags) {
        const { code, stderr } = await bank.run('import', kind, ownFile(kind, lines), ...flags);
        return {
          code,
          said: stderr
            .replaceAll(prefix, '@')
            .split('\n')
            .filter((text) => text.startsWith('line ')),
        };
      },
    };
  }

  /** The signed-in customer `@`, with 1,000.00 in the account `@c` and nothing in `@s`. */
  async function member() {
    const own = branch();
    await own.send('customers', [`@,@,Test Member,1 Elm St,,${hashOf(PASSWORD)}`]);
    await own.send('accounts', [
      '@c,@,checking,Checking,00012345678,2026-01-01,1000.00',
      '@s,@,savings,Savings,00012349999,2026-01-01',
    ]);
    const user = await bank.signIn(own.prefix);
    const [checking, savings] = (await user.get('/accounts')).body.items;
    return {
      ...(await withMoneyCalls({ ...user, checking, savings })),
      ...own,
      feed: (lines, ...flags) => own.send('transactions', lines, ...flags),
      /** Without the opening balance. */
      rows: async () =>
        (await user.get('/transactions')).body.items.filter((row) => row.description !== 'Opening balance'),
    };
  }
  return { write, file, branch, member };
}

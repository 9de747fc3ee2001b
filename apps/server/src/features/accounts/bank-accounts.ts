import { randomInt } from 'node:crypto';
import type { AccountType } from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { toCents } from '@bank/contract/money';
import { sql } from 'kysely';
import { inTransaction, type Database } from '../../core/database/connection';

const NICKNAMES: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  credit: 'Credit card',
  loan: 'Loan',
};

/** How long a closing is tried again, in case the servers were down on its day. */
const CLOSING_DAYS = 3;

const randomLast4 = (): string => String(randomInt(10_000)).padStart(4, '0');

interface NewAccount {
  type: AccountType;
  /** Negative for money owed. */
  balance: string;
  nickname?: string;
  last4?: string;
  sealedNumber?: string;
  openedOn?: Day;
}

/** The ledger row of an opening balance: one, or none for 0.00. */
export function openingRows(accountId: string, amount: string, postedAt: Day) {
  // A debt that is brought forward is not spending.
  const isTransfer = toCents(amount) < 0;
  const row = { accountId, amount, postedAt, description: 'Opening balance', isOpening: true, isTransfer };
  return toCents(amount) === 0 ? [] : [row];
}

/** Opens an account at the bank, with its opening balance as a ledger row. Returns its id. */
export function openBankAccount(db: Database, userId: string, account: NewAccount): Promise<string> {
  const {
    type,
    balance,
    nickname = NICKNAMES[type],
    last4 = randomLast4(),
    openedOn,
    sealedNumber,
  } = account;
  return inTransaction(db, async (db) => {
    const opened = await db
      .insertInto('accounts')
      .values({ userId, type, nickname, last4, openedOn, sealedNumber })
      .returning(['id', 'openedOn'])
      .executeTakeFirstOrThrow();
    for (const row of openingRows(opened.id, balance, opened.openedOn))
      await db.insertInto('transactions').values(row).execute();
    return opened.id;
  });
}

/** For a closing that was announced ahead. Stating its day again runs the triggers that wind it up and tell the phones. */
export async function closeDueAccounts({ db }: { db: Database }): Promise<void> {
  await sql`update accounts set closed_on = closed_on where id in (
    select id from accounts where closed_on between bank_today() - ${sql.lit(CLOSING_DAYS)} and bank_today()
    for no key update skip locked)`.execute(db);
}

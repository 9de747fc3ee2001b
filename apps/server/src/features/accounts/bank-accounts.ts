import { randomInt } from 'node:crypto';
import type { AccountType } from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { toCents } from '@bank/contract/money';
import { inTransaction, type Database } from '../../core/database/connection';

const NICKNAMES: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  credit: 'Credit card',
  loan: 'Loan',
};

const randomLast4 = (): string => String(randomInt(10_000)).padStart(4, '0');

interface NewAccount {
  type: AccountType;
  /** Negative for money owed. */
  balance: string;
  nickname?: string;
  last4?: string;
  openedOn?: Day;
}

/** Opens an account at the bank, with its opening balance as a ledger row. Returns its id. */
export function openBankAccount(db: Database, userId: string, account: NewAccount): Promise<string> {
  const { type, balance, nickname = NICKNAMES[type], last4 = randomLast4(), openedOn } = account;
  return inTransaction(db, async (db) => {
    const opened = db.insertInto('accounts').values({ userId, type, nickname, last4 }).returning('id');
    const { id } = await opened.executeTakeFirstOrThrow();
    if (toCents(balance) !== 0) {
      const opening = { accountId: id, amount: balance, description: 'Opening balance', postedAt: openedOn };
      // A debt that is brought forward is not spending.
      await db
        .insertInto('transactions')
        .values({ ...opening, isTransfer: toCents(balance) < 0 })
        .execute();
    }
    return id;
  });
}

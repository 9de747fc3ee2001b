import type { AccountType } from '@bank/contract/accounts';
import type { Day } from '@bank/contract/days';
import { cents, DECIMAL_PATTERN, toCents, toDecimal } from '@bank/contract/money';
import type { ImportChoices, ImportPreview } from '@bank/contract/wire/imports';
import { sql } from 'kysely';
import { bankToday, type Database } from '../../core/database/connection';
import { asOutsideAccount, type OutsideAccount } from '../accounts/outside-accounts';
import { readAccount } from '../accounts/queries';
import { readForAccount } from './imports';
import { balanceOf, daysCovered, planImport, type Plan } from './plan';
import { readStatement } from './reading/read-statement';
import { unreadable } from './reading/refusals';
import type { HeldRow } from './sightings';
import { doubtsAbout, last4InName } from './wrong-account';

async function sumBetween(db: Database, accountId: string, after: Day, upTo: Day): Promise<number> {
  const { total } = await db
    .selectFrom('transactions')
    .select(sql<number>`(coalesce(sum(amount), 0) * 100)::bigint`.as('total'))
    .where('accountId', '=', accountId)
    .where('postedAt', '>', after)
    .where('postedAt', '<=', upTo)
    .executeTakeFirstOrThrow();
  return total;
}

/** Null for a new account whose file states no balance. */
async function balanceAfter(
  db: Database,
  account: OutsideAccount | undefined,
  { fresh, replaced, balance }: Plan,
  today: Day,
) {
  const start = balance ?? (account && { day: account.balanceAsOf, amount: toCents(account.currentBalance) });
  if (!start) return null;
  const asOf = start.day;
  const effect = ({ postedAt, amount, alreadyCounted }: HeldRow) =>
    postedAt <= today && (balance ? postedAt > asOf : !alreadyCounted) ? toCents(amount) : 0;
  let total: number = start.amount;
  if (account && balance) total += await sumBetween(db, account.id, asOf, today);
  for (const { before, after } of replaced) total += effect(after) - effect(before);
  for (const { day, amount } of fresh) total += day > asOf && day <= today ? amount : 0;
  if (!DECIMAL_PATTERN.test((total / 100).toFixed(2)))
    throw unreadable('This file would make the balance too large');
  return toDecimal(cents(total));
}

interface PreviewRequest {
  accountId?: string;
  accountType?: AccountType;
  choices?: ImportChoices;
  fileName?: string;
}

export async function previewImport(
  db: Database,
  userId: string,
  file: Buffer,
  { accountId, accountType, choices = {}, fileName = '' }: PreviewRequest,
): Promise<ImportPreview> {
  const account =
    accountId === undefined ? undefined : asOutsideAccount(await readAccount(db, userId, accountId));
  const statement = await (account
    ? readForAccount(db, account, file, choices)
    : readStatement(file, { accountType, choicesFor: () => Promise.resolve(choices) }));
  const today = await bankToday(db);
  const balance = balanceOf(statement, today);
  const plan: Plan = account
    ? await planImport(db, account, statement, today)
    : { fresh: statement.rows, seen: [], replaced: [], balance };

  const fresh = new Set(plan.fresh);
  return {
    ...daysCovered(statement),
    questions: statement.questions,
    rows: statement.firstRows.map((row) => ({
      postedAt: row.day,
      amount: toDecimal(row.amount),
      description: row.description,
      isNew: fresh.has(row),
    })),
    added: plan.fresh.length,
    duplicates: plan.seen.length + plan.replaced.length,
    replaced: plan.replaced.filter(({ before }) => before.sightings === null).length,
    leftOut: statement.leftOut,
    balance: balance ? { amount: toDecimal(balance.amount), asOf: balance.day } : null,
    account: {
      institutionName: statement.account.institutionName ?? null,
      type: statement.account.type ?? null,
      last4: statement.account.last4 ?? last4InName(fileName) ?? null,
    },
    balanceAfter: await balanceAfter(db, account, plan, today),
    takesBalance: plan.balance !== undefined,
    ...(await doubtsAbout(db, userId, account, {
      described: statement.account,
      fresh: plan.fresh,
      fileName,
    })),
  };
}

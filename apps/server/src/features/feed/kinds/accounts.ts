import { ACCOUNT_TYPES } from '@bank/contract/accounts';
import { sql } from 'kysely';
import { openingRows } from '../../accounts/bank-accounts';
import {
  amount,
  bad,
  choice,
  coreId,
  day,
  oneLine,
  optional,
  textColumn,
  unrounded,
  type LineOf,
} from '../columns';
import type { FeedKind, Step } from '../kind';
import { compare } from '../newer-values';

const MASK = /^[*•]+|^X{2,}/;

/** Gives `*` for the hidden part of a masked number. */
function readNumber(cell: string): string {
  const number = unrounded(cell).normalize('NFKC').replace(/[\s-]/g, '').toUpperCase().replace(MASK, '*');
  const isSound = /^\*?[A-Z\d]{4,34}$/.test(number) && /(\d.*){4}/.test(number);
  return isSound ? number : bad('is not 4 to 34 digits and letters, with at least 4 digits');
}

const columns = {
  accountId: coreId,
  customerId: coreId,
  type: choice(ACCOUNT_TYPES),
  nickname: oneLine(100),
  number: { ...textColumn(readNumber), isSecret: true },
  openedOn: day,
  openingBalance: optional(amount),
  closedOn: optional(day),
};
type Line = LineOf<typeof columns>;

const last4Of = (number: string) => number.replace(/\D/g, '').slice(-4);

/** The number is compared open, and sealed as it is written. */
const valuesOf = ({ type, nickname, number, closedOn }: Line) => ({
  type,
  nickname,
  closedOn,
  last4: last4Of(number),
  sealedNumber: MASK.test(number) ? null : number,
});

async function knownAccounts({ db, dataKey }: Step, lines: Line[]) {
  const rows = await db
    .selectFrom('accounts')
    .select(['id', 'coreId', 'type', 'nickname', 'closedOn', 'last4', 'sealedNumber'])
    .select(
      sql<boolean>`fed_from is null and not exists (select from transactions where account_id = accounts.id and is_opening)`.as(
        'lacksOpening',
      ),
    )
    .where(
      'coreId',
      'in',
      lines.map(({ accountId }) => accountId),
    )
    // The order of `lock_money`.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => ({ ...row, sealedNumber: row.sealedNumber && dataKey.open(row.sealedNumber) }));
}

export const accounts: FeedKind<typeof columns> = {
  columns,
  key: 'account_id',
  twins: sql`
    select line, account_id as core_id, a.id from staged s join users u on u.core_id = s.customer_id
    join accounts a on a.user_id = u.id and a.type = s.type and a.last4 = right(regexp_replace(number, '[^0-9]', '', 'g'), 4)
    where a.core_id is null and not a.is_external and not exists (select from accounts where core_id = s.account_id)`,
  checks: () => [
    sql`
      select line, format('customer_id "%s" is unknown. Import or link that customer first', customer_id) from staged s
      where not exists (select from users where core_id = s.customer_id)`,
    sql`
      select line, format('an account has one owner, and customer_id "%s" would be a second', customer_id) from (
        select line, customer_id, case when a.id is not null then u.core_id
          else first_value(customer_id) over (partition by account_id order by line) end as owner
        from staged s left join accounts a on a.core_id = s.account_id left join users u on u.id = a.user_id) owned
      where customer_id is distinct from owner`,
    sql`
      select line, format('the account opened on %s with %s, which cannot change. Correct a balance with a transaction',
        a.opened_on, coalesce(t.amount, 0.00))
      from staged s join accounts a on a.core_id = s.account_id and a.fed_from is null
      left join transactions t on t.account_id = a.id and t.is_opening
      where s.opened_on <> a.opened_on
        or s.opening_balance <> coalesce(t.amount, (select 0 from value_times where row_id = a.id and field = 'opening_balance'))`,
  ],
  rowsPerStep: 200,
  // The app lists accounts in the order added.
  stepsAtOnce: 1,

  async apply(step, lines) {
    const { db, dataKey } = step;
    const sealed = <Values extends { sealedNumber?: string | null }>(values: Values) => ({
      ...values,
      sealedNumber: values.sealedNumber && dataKey.seal(values.sealedNumber),
    });
    const known = await knownAccounts(step, lines);
    const pairs = await compare(step, { lines, known, valuesOf, coreIdOf: ({ accountId }) => accountId });

    const added = pairs
      .filter(({ row }) => !row)
      .map(({ id, line }) => ({
        ...sealed(valuesOf(line)),
        id,
        coreId: line.accountId,
        openedOn: line.openedOn,
        userId: sql<string>`(select id from users where core_id = ${line.customerId})`,
      }));
    if (added.length > 0) await db.insertInto('accounts').values(added).execute();

    const openings = pairs
      .filter(({ row }) => row?.lacksOpening ?? true)
      .flatMap(({ id, line }) => openingRows(id, line.openingBalance ?? '0', line.openedOn));
    if (openings.length > 0) await db.insertInto('transactions').values(openings).execute();

    // One of 0.00 has no row to show that it was stated.
    const stated = pairs.filter(({ line }) => line.openingBalance === '0.00').map(({ id }) => id);
    await sql`insert into value_times select unnest(${stated}::uuid[]), 'opening_balance', feed_as_of()
      on conflict do nothing`.execute(db);

    for (const { id, row, changes } of pairs) {
      if (!changes) continue;
      const { last4, sealedNumber } = { ...row, ...changes };
      // A new number that came masked leaves the full one unknown.
      const outdated = sealedNumber && last4Of(sealedNumber) !== last4 ? { sealedNumber: null } : {};
      await db
        .updateTable('accounts')
        .set({ ...sealed(changes), ...outdated })
        .where('id', '=', id)
        .execute();
    }
    const opened = new Set(openings.map(({ accountId }) => accountId));
    const changed = pairs.filter(({ id, row, changes }) => changes ?? (row && opened.has(id)));
    return { added: added.length, changed: changed.length };
  },
};

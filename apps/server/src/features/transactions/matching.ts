import { toDecimal } from '@bank/contract/money';
import { searchWords, type SearchWord } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

export const allOf = (conditions: (RawBuilder<unknown> | '' | undefined)[]): Condition =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const holdsIf = (wanted: boolean | undefined, condition: Condition) =>
  wanted === undefined ? undefined : wanted ? condition : sql<boolean>`not (${condition})`;

/** The part of a filter that the indexes of `transactions` answer in list order. */
export function inScope(userId: string, { accountId, from, to, hasNote }: TransactionFilter): Condition {
  return allOf([
    sql`transactions.user_id = ${userId}`,
    accountId && sql`transactions.account_id = ${accountId}`,
    from && sql`transactions.posted_at >= ${from}`,
    to && sql`transactions.posted_at <= ${to}`,
    hasNote ? sql`transactions.note is not null` : undefined,
  ]);
}

/** The rest of a filter. `rowByRow` is for a caller that stops early, and must not pay for a join of everything. */
export function passing(userId: string, filter: TransactionFilter, { rowByRow = false } = {}): Condition {
  const { tagId = [], untagged, hasNote, hasPhoto, q = '' } = filter;
  const has = (table: string, condition: Condition = sql`true`) =>
    sql<boolean>`exists (select from ${sql.table(table)}
      where transaction_id = transactions.id and ${condition} ${sql.raw(rowByRow ? 'offset 0' : '')})`;

  const matchesWord = ({ text, amount }: SearchWord): Condition => {
    const pattern = containing(text);
    const tags = sql`from tags where user_id = ${userId} and tags.search_text like ${pattern}`;
    return sql`(transactions.search_text like ${pattern}
      or ${amount === undefined ? sql`false` : sql`abs(transactions.amount) = ${toDecimal(amount)}`}
      or (exists (select ${tags}) and ${has('transactionTags', sql`(tag_id = any(array(select id ${tags}))) is true`)}))`;
  };

  return allOf([
    ...tagId.map((id) => has('transactionTags', sql`tag_id = ${id}`)),
    holdsIf(untagged, sql`not ${has('transactionTags')}`),
    hasNote === false ? sql`transactions.note is null` : undefined,
    holdsIf(hasPhoto, has('attachments')),
    ...searchWords(q).map(matchesWord),
  ]);
}

/** The condition on `transactions` for a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export const matching = (userId: string, filter: TransactionFilter): Condition =>
  allOf([inScope(userId, filter), passing(userId, filter)]);

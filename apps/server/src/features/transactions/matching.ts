import { toDecimal } from '@bank/contract/money';
import { searchWords, type SearchWord } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<boolean>;

/** Whether the row at hand has a tag link that meets a condition on `tag_id`. */
export type HasLink = (condition: Condition) => Condition;

export const allOf = (conditions: (RawBuilder<unknown> | '' | undefined)[]): Condition =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export const inOwnAccount = (userId: string): Condition =>
  sql`account_id = any(array(select id from accounts where user_id = ${userId}))`;

const holdsIf = (wanted: boolean | undefined, condition: Condition) =>
  wanted === undefined ? undefined : wanted ? condition : sql<boolean>`not (${condition})`;

/** The part of a filter that the indexes of `transactions` answer in list order. */
export function inScope(userId: string, { accountId, from, to, hasNote }: TransactionFilter): Condition {
  return allOf([
    // Testing both columns would have the planner multiply their odds, and expect almost no rows.
    accountId
      ? sql`transactions.account_id = ${accountId}
          and exists (select from accounts where id = ${accountId} and user_id = ${userId})`
      : sql`transactions.user_id = ${userId}`,
    from && sql`transactions.posted_at >= ${from}`,
    to && sql`transactions.posted_at <= ${to}`,
    hasNote ? sql`transactions.note is not null` : undefined,
  ]);
}

/** The rest of a filter. The caller knows how many rows it reads, and so how best to look for their tags. */
export function passing(userId: string, filter: TransactionFilter, hasLink: HasLink): Condition {
  const { tagId = [], untagged, hasNote, hasPhoto, q = '' } = filter;
  const ownTags = sql`select id from tags where user_id = ${userId}`;

  const matchesWord = ({ text, amount }: SearchWord): Condition => {
    const pattern = containing(text);
    const tags = sql`${ownTags} and tags.search_text like ${pattern}`;
    return sql`(transactions.search_text like ${pattern}
      or ${amount === undefined ? sql`false` : sql`abs(transactions.amount) = ${toDecimal(amount)}`}
      or (exists (${tags}) and ${hasLink(sql`tag_id = any(array(${tags}))`)}))`;
  };

  return allOf([
    ...tagId.map((id) => hasLink(sql`tag_id = ${id}`)),
    holdsIf(untagged, sql`not ${hasLink(sql`tag_id = any(array(${ownTags}))`)}`),
    hasNote === false ? sql`transactions.note is null` : undefined,
    holdsIf(
      hasPhoto,
      sql`(transactions.seq in (select seq from attachments where ${inOwnAccount(userId)})) is true`,
    ),
    ...searchWords(q).map(matchesWord),
  ]);
}

/**
 * Reads the links that meet the condition once, from their index, in place of a look-up for each row.
 * `is true` keeps the planner from making it a join, which could lose the order of the rows.
 */
export const amongLinks =
  (range: Condition): HasLink =>
  (condition) =>
    sql`(transactions.seq in (select seq from transaction_tags where ${condition} and ${range})) is true`;

/** One look-up for each row. `is true` keeps it on the primary key, and `offset 0` keeps it from becoming a join. */
export const byLookUp: HasLink = (condition) =>
  sql`exists (select from transaction_tags where transaction_id = transactions.id and (${condition}) is true offset 0)`;

/** The condition on `transactions` for a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export function matching(userId: string, filter: TransactionFilter): Condition {
  // Only one tag may become a join. Two that the statistics take for small would be compared row against row.
  const [first, ...others] = filter.tagId ?? [];
  return allOf([
    inScope(userId, filter),
    first &&
      sql`exists (select from transaction_tags where transaction_id = transactions.id and tag_id = ${first})`,
    passing(userId, { ...filter, tagId: others }, amongLinks(sql`true`)),
  ]);
}

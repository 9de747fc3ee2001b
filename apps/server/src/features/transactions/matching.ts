import { toDecimal } from '@bank/contract/money';
import { searchWords, type SearchWord } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';

type Condition = RawBuilder<boolean>;

const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const hasLink = (condition: Condition) =>
  sql<boolean>`exists (select from transaction_tags where transaction_id = transactions.id and ${condition})`;

function matchesWord(userId: string, { text, amount }: SearchWord): Condition {
  const pattern = containing(text);
  return sql`(transactions.search_text like ${pattern}
    or ${hasLink(sql`tag_id in (select id from tags where user_id = ${userId} and search_text like ${pattern})`)}
    or ${amount === undefined ? sql`false` : sql`abs(transactions.amount) = ${toDecimal(amount)}`})`;
}

const holdsIf = (wanted: boolean | undefined, condition: Condition) =>
  wanted === undefined ? undefined : wanted ? condition : sql<boolean>`not (${condition})`;

/** The condition on `transactions` for a user's rows that pass a filter. Its twin is `transactionMatcher`. */
export function matching(userId: string, filter: TransactionFilter): Condition {
  const { accountId, from, to, tagId = [], untagged, hasNote, hasPhoto, q = '' } = filter;
  const conditions = [
    sql`transactions.user_id = ${userId}`,
    accountId && sql`transactions.account_id = ${accountId}`,
    from && sql`transactions.posted_at >= ${from}`,
    to && sql`transactions.posted_at <= ${to}`,
    ...tagId.map((id) => hasLink(sql`tag_id = ${id}`)),
    holdsIf(untagged, sql`not ${hasLink(sql`true`)}`),
    holdsIf(hasNote, sql`transactions.note is not null`),
    holdsIf(hasPhoto, sql`exists (select from attachments where transaction_id = transactions.id)`),
    ...searchWords(q).map((word) => matchesWord(userId, word)),
  ];
  return sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

import { toDecimal } from '@bank/contract/money';
import { asksForRests } from '@bank/contract/parts';
import { isShortNumber, searchWords, type SearchWord } from '@bank/contract/search';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import { PREPARED } from '../../core/database/prepared';

export type Condition = RawBuilder<boolean>;

/** Whether the row at hand has a tag link that meets a condition on `tag_id`. */
export type HasLink = (condition: Condition) => Condition;

export const allOf = (conditions: (RawBuilder<unknown> | '' | undefined)[]): Condition =>
  sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;

export const inOwnAccount = (userId: string): Condition =>
  sql`account_id = any(array(select id from accounts where user_id = ${userId}))`;

export const withOwnTag = (userId: string): Condition =>
  sql`tag_id = any(array(select id from tags where user_id = ${userId}))`;

/**
 * Reads a set once and hashes it. The array hides its size, since the planner would compare a large set row against
 * row. `is true` keeps it from becoming a join, which could lose the order of the rows.
 */
const seqAmong = (seqs: RawBuilder<unknown>): Condition =>
  sql`(transactions.seq in (select unnest(array(${seqs})))) is true`;

const holdsIf = (wanted: boolean | undefined, condition: Condition) =>
  wanted === undefined ? undefined : wanted ? condition : sql<boolean>`not (${condition})`;

/** The account and the dates, for a table of tag links, photos or transactions. */
export const inRange = ({ accountId, from, to }: TransactionFilter): Condition =>
  allOf([
    accountId && sql`account_id = ${accountId}`,
    from && sql`posted_at >= ${from}`,
    to && sql`posted_at <= ${to}`,
  ]);

/** Its twin is `isCounted` in the contract. */
export const IS_COUNTED = sql<boolean>`(not is_reversed and reversal_of is null and not is_opening)`;

/** Selects `(seq, part)`: what is left of each row whose tags all have parts. Its twin is `untaggedRest`. */
export const untaggedRests = (userId: string, filter: TransactionFilter) => sql`
  select seq, part from (
    select seq, (select abs(amount) from transactions where id = split.transaction_id) - (
        select sum(part) from transaction_tags where transaction_id = split.transaction_id having every(part is not null)
      ) as part
    from transaction_tags split where ${withOwnTag(userId)} and part is not null and ${inRange(filter)}
    group by transaction_id, seq offset 0) splits
  where part > 0`;

/** The part of a filter that the indexes of `transactions` answer in list order. */
export function inScope(userId: string, filter: TransactionFilter): Condition {
  const { accountId, merchant, from, to, hasNote } = filter;
  return allOf([
    // Testing both columns would have the planner multiply their odds, and expect almost no rows.
    accountId
      ? sql`transactions.account_id = ${accountId}
          and exists (select from accounts where id = ${accountId} and user_id = ${userId})`
      : sql`transactions.user_id = ${userId}`,
    merchant && sql`transactions.user_id = ${userId} and merchant_key(merchant) = merchant_key(${merchant})`,
    from && sql`transactions.posted_at >= ${from}`,
    to && sql`transactions.posted_at <= ${to}`,
    hasNote ? sql`transactions.note is not null` : undefined,
  ]);
}

export const inAmountRange = ({ minAmount, maxAmount }: TransactionFilter): Condition =>
  allOf([
    minAmount && sql`abs(transactions.amount) >= ${minAmount}`,
    maxAmount && sql`abs(transactions.amount) <= ${maxAmount}`,
  ]);

/** No other index holds the owner as an array, so no plan reads a large history in place of the trigram index. */
const hasIndexed = (userId: string, piece: RawBuilder<unknown>): Condition =>
  sql`search_letters like (select '%' || ${piece} || '%') and array[transactions.user_id] @> array[${userId}::uuid]`;

export const hasLetters = (userId: string, folded: string | RawBuilder<unknown>): Condition =>
  hasIndexed(userId, sql`letters_of(${folded})`);

const TRIGRAM_LENGTH = 3;

export const isIndexed = ({ text }: SearchWord): boolean =>
  text.length >= TRIGRAM_LENGTH || isShortNumber(text);

/** The trigram index finds a word's letters. Most rows then hold it as typed, which spares them the pattern. */
export function rowHolds(userId: string, { text, pattern, amounts }: SearchWord): Condition {
  const [minAmount, maxAmount] = amounts?.map(toDecimal) ?? [];
  const standsAlone = isShortNumber(text) && text.length < TRIGRAM_LENGTH;
  return sql`((${standsAlone ? hasIndexed(userId, sql`short_numbers_of(${text})`) : hasLetters(userId, text)}
      and (${isShortNumber(text) ? sql`false` : sql`strpos(transactions.search_text, ${text}) > 0`}
        or regexp_like(transactions.search_text, ${pattern.source})))
    or ${amounts ? sql`transactions.user_id = ${userId} and ${inAmountRange({ minAmount, maxAmount })}` : sql`false`})`;
}

/** A word of a search, with the user's tags whose names hold it. */
export type SoughtWord = SearchWord & { tagIds: string[] };

/** The tags are read first, because most words name none, and the query is then far quicker to plan and to run. */
export async function soughtWords(db: Database, userId: string, query = ''): Promise<SoughtWord[]> {
  const words = searchWords(query);
  if (words.length === 0) return [];
  const tags = await db
    .selectFrom('tags')
    .select(['id', 'searchText'])
    .where('userId', '=', userId)
    .modifyEnd(PREPARED)
    .execute();
  return words.map((word) => ({
    ...word,
    tagIds: tags.filter(({ searchText }) => word.pattern.test(searchText)).map(({ id }) => id),
  }));
}

export const withTagOf = ({ tagIds }: SoughtWord): Condition => sql`tag_id = any(${tagIds}::uuid[])`;

/** The rest of a filter. The caller knows how many rows it reads, and so how best to look for their tags. */
export function passing(
  userId: string,
  filter: TransactionFilter,
  words: SoughtWord[],
  hasLink: HasLink,
): Condition {
  const { tagId = [], untagged, hasNote, hasPhoto, noPhoto, spending } = filter;
  const isTagged = hasLink(withOwnTag(userId));
  const hasRest =
    asksForRests(filter) && seqAmong(sql`select seq from (${untaggedRests(userId, filter)}) rests`);
  const withPhoto = seqAmong(sql`select seq from attachments where ${inOwnAccount(userId)}`);

  const matchesWord = (word: SoughtWord) =>
    word.tagIds.length > 0
      ? sql`(${rowHolds(userId, word)} or ${hasLink(withTagOf(word))})`
      : rowHolds(userId, word);

  return allOf([
    inAmountRange(filter),
    ...tagId.map((id) => hasLink(sql`tag_id = ${id}`)),
    holdsIf(untagged, sql`(not ${isTagged} or ${hasRest})`),
    holdsIf(
      spending,
      sql`${IS_COUNTED} and not is_transfer and (amount < 0 or ${untagged ? false : isTagged})`,
    ),
    hasNote === false ? sql`transactions.note is null` : undefined,
    holdsIf(hasPhoto, withPhoto),
    holdsIf(noPhoto, sql`not ${withPhoto}`),
    ...words.map(matchesWord),
  ]);
}

/** Reads the links that meet the condition once, from their index, in place of a look-up for each row. */
export const amongLinks =
  (range: Condition): HasLink =>
  (condition) =>
    seqAmong(sql`select seq from transaction_tags where ${condition} and ${range}`);

/** One look-up for each row. `is true` keeps it on the primary key, and `offset 0` keeps it from becoming a join. */
export const byLookUp: HasLink = (condition) =>
  sql`exists (select from transaction_tags where transaction_id = transactions.id and (${condition}) is true offset 0)`;

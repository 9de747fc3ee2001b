import { toDecimal } from '@bank/contract/money';
import type { SearchWord } from '@bank/contract/search';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';

/** A word inside more terms than this is in so many rows that reading them in order is quicker. */
const MAX_TERMS = 400;

/** Where a word occurs in a user's history. */
export interface WordEntry {
  /** Index keys of the terms that hold it, and of its amount. Null when there are too many to be of use. */
  keys: string[] | null;
  tagIds: string[];
}

export async function lookUpWords(db: Database, userId: string, words: SearchWord[]): Promise<WordEntry[]> {
  if (words.length === 0) return [];
  const amounts = words.map(({ amount }) => (amount === undefined ? null : toDecimal(amount)));
  const { rows } = await sql<{ keys: string[]; tagIds: string[] }>`
    select
      array_remove(array(
        select key from (
          select key, term from search_terms
          where piece_keys(user_id, term, 1) @> piece_keys(${userId}, word, least(length(word), 3)) offset 0
        ) holding_its_pieces
        where strpos(term, word) > 0 limit ${MAX_TERMS + 1}
      ) || search_key(${userId}, 'amount ' || amount), null)::text[] as keys,
      array(select id from tags where user_id = ${userId} and strpos(search_text, word) > 0)::text[] as tag_ids
    from unnest(${words.map(({ text }) => text)}::text[], ${amounts}::text[]) searched(word, amount)`.execute(
    db,
  );
  return rows.map(({ keys, tagIds }) => ({ keys: keys.length > MAX_TERMS ? null : keys, tagIds }));
}

/** The rows that hold a key from each set. `offset 0` keeps outer conditions from drawing in another index. */
export function rowsWithKeys(keySets: RawBuilder<unknown>[]) {
  const conditions = keySets.map(
    (keys) => sql`row_keys(user_id, search_text, description, amount) && ${keys}`,
  );
  return sql`(select id, account_id, posted_at, seq, note from transactions where ${sql.join(conditions, sql` and `)} offset 0)`;
}

/** Takes words out of the index once their last note or description has gone. */
export async function forgetDroppedTerms(db: Database): Promise<void> {
  const { rows } = await sql<{ userId: string }>`select distinct user_id from dropped_terms`.execute(db);
  for (const { userId } of rows) await sql`select forget_terms(${userId})`.execute(db);
}

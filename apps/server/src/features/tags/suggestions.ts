import { MAX_TAG_SUGGESTIONS } from '@bank/contract/tags';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import { readTransaction } from '../transactions/rows';

/** How many of a merchant's latest transactions have a say in the suggestions. */
const MERCHANT_ROWS = 300;

/** A query for the `(tag_id, uses, whole_uses)` of the tags on a merchant's rows, other than one. */
export const tagsUsedAt = (userId: string, merchant: string | RawBuilder<unknown>, exceptId?: string) => sql`
  select tag_id, count(*) as uses, count(*) - count(part) as whole_uses
  from (select id from transactions
    where user_id = ${userId} and merchant_key(transactions.merchant) = merchant_key(${merchant})
      and id is distinct from ${exceptId ?? null}
    order by posted_at desc, seq desc limit ${MERCHANT_ROWS}) latest,
    lateral (select tag_id, part from transaction_tags where transaction_id = latest.id offset 0) links
  group by tag_id`;

export async function suggestTags(db: Database, userId: string, transactionId: string): Promise<TagLabel[]> {
  const { merchant = '' } = await readTransaction(db, userId, transactionId);
  const { rows } = await sql<TagLabel>`
    select id, name, color from tags left join (${tagsUsedAt(userId, merchant, transactionId)}) used on tag_id = id
    where user_id = ${userId}
    order by uses desc nulls last, last_used_at desc nulls last,
      (select max(posted_at) from transaction_tags where tag_id = tags.id) desc nulls last, search_text
    limit ${MAX_TAG_SUGGESTIONS}`.execute(db);
  return rows;
}

import { DEFAULT_PAGE_SIZE } from '@bank/contract/limits';
import { checkRuleText } from '@bank/contract/tag-rules';
import { tidy } from '@bank/contract/text';
import { UNTAGGED_SPENDING } from '@bank/contract/totals';
import type { TagChange } from '@bank/contract/wire/bulk-tags';
import type { MerchantTagging, UntaggedMerchant, UntaggedQuery } from '@bank/contract/wire/merchants';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { enforce } from '../../core/errors';
import { changeTags } from '../bulk-tags/bulk-tags';
import { inTurn } from '../bulk-tags/changes';
import { tagsUsedAt } from '../tags/suggestions';
import { countsFor } from '../totals/counted';
import { allMatches } from '../transactions/all-matches';
import { guessTag } from './guess-tag';

/**
 * Suggests the tag that most of the merchant's rows carry whole, or else one that its name points to. The rest of a split
 * is just what the user kept out of its tags.
 */
export async function listUntaggedMerchants(
  db: Database,
  userId: string,
  { limit = DEFAULT_PAGE_SIZE, ...scope }: UntaggedQuery,
): Promise<UntaggedMerchant[]> {
  const filter = { ...scope, ...UNTAGGED_SPENDING };
  const matches = await allMatches(db, userId, filter);
  const { rows } = await sql<UntaggedMerchant>`
    with spellings as (
      select merchant, count(*), -sum(${countsFor(userId, filter)}) as spent from transactions
      where ${matches} group by merchant),
    largest as (
      select (array_agg(merchant order by count desc, merchant))[1] as merchant, sum(count)::int as count, sum(spent) as spent
      from spellings group by merchant_key(merchant) order by 3 desc, 1 limit ${limit})
    select *, (select name from (${tagsUsedAt(userId, sql`largest.merchant`)}) used join tags on id = tag_id
      where whole_uses > 0 order by whole_uses desc, name_key limit 1) as suggested_tag
    from largest order by spent desc, merchant`.execute(db);
  const tags = await db.selectFrom('tags').select('name').where('userId', '=', userId).execute();
  return rows.map((row) => ({ ...row, suggestedTag: row.suggestedTag ?? guessTag(row.merchant, tags) }));
}

export function tagMerchant(
  db: Database,
  userId: string,
  { tag, undoId, ...group }: MerchantTagging,
  key?: string,
): Promise<TagChange> {
  enforce(checkRuleText(group.merchant));
  return inTurn(db, userId, async (db) => {
    const filter = { ...group, ...UNTAGGED_SPENDING };
    const change = await changeTags(db, userId, { filter, add: [tag], undoId }, key);
    // A repeat finds a change from an earlier transaction, and makes no rule.
    await sql`
      insert into tag_rules (user_id, tag_id, contains, by_merchant, change_id)
      select user_id, tags.id, ${tidy(group.merchant)}, true, tag_changes.id from tags join tag_changes using (user_id)
      where user_id = ${userId} and name_key = tag_key(${tidy(tag)})
        and tag_changes.id = ${change.undoId} and tag_changes.created_at = now()
      on conflict do nothing`.execute(db);
    return change;
  });
}

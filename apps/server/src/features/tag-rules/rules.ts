import { randomUUID } from 'node:crypto';
import { checkRuleText, RULE_EXISTS } from '@bank/contract/tag-rules';
import { tidy } from '@bank/contract/text';
import type {
  PreviewQuery,
  RulePreview,
  SavedRule,
  TagRule,
  TagRuleFields,
} from '@bank/contract/wire/tag-rules';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { enforce, HttpError, isUniqueViolation, notFound } from '../../core/errors';
import { applyChange, inTurn } from '../bulk-tags/changes';
import { readTag } from '../tags/queries';
import { amongLinks, hasLetters } from '../transactions/matching';
import { rowColumns } from '../transactions/rows';

const PREVIEWED_ROWS = 3;

const rulesOf = (db: Database, userId: string) =>
  db
    .selectFrom('tagRules')
    .innerJoin('tags', 'tags.id', 'tagId')
    .select(['tagRules.id', 'contains', 'byMerchant', 'tagId'])
    .select(sql<TagLabel>`json_build_object('id', tags.id, 'name', name, 'color', color)`.as('tag'))
    .where('tagRules.userId', '=', userId);

export const listRules = (db: Database, userId: string): Promise<TagRule[]> =>
  rulesOf(db, userId).orderBy('phrase').orderBy('tags.searchText').execute();

export const readRule = (db: Database, userId: string, id: string): Promise<SavedRule> =>
  rulesOf(db, userId)
    .select(
      sql<SavedRule['change']>`(select json_build_object('changed', changed, 'undoId', id)
        from tag_changes where user_id = ${userId} and id = change_id)`.as('change'),
    )
    .where('tagRules.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Rule'));

/** The twin of `rule_matches`, in a form that the indexes answer. Most descriptions hold the phrase without folding. */
const pastMatches = (userId: string, { contains, byMerchant = false }: PreviewQuery) => sql<boolean>`
  user_id = ${userId} and reversal_of is null and (
    merchant_key(merchant) = merchant_key(${contains})
    or (${!byMerchant} and ${hasLetters(userId, sql`search_fold(${contains})`)}
      and (strpos(lower(description collate "C"), rule_fold(${contains})) > 0
        or strpos(rule_fold(description), rule_fold(${contains})) > 0)))`;

const wouldGet = (tagId: string | null) => sql<boolean>`
  not ${amongLinks(sql`true`)(sql`tag_id = ${tagId}`)}
  and not exists (select from declined_tags where transaction_id = transactions.id and tag_id = ${tagId})`;

export async function previewRule(db: Database, userId: string, rule: PreviewQuery): Promise<RulePreview> {
  enforce(checkRuleText(rule.contains));
  const { latestIds, ...counts } = await db
    .selectFrom('transactions')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where ${wouldGet(rule.tagId ?? null)})`.as('withoutTag'),
      sql<string[] | null>`(array_agg(id order by posted_at desc, seq desc))[:${PREVIEWED_ROWS}]`.as(
        'latestIds',
      ),
    ])
    .where(pastMatches(userId, rule))
    .executeTakeFirstOrThrow();
  const latest = await db
    .selectFrom('transactions')
    .select(rowColumns)
    .where(sql<boolean>`id = any(${latestIds})`)
    .orderBy('postedAt', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  return { ...counts, latest };
}

/** Checks a rule, and has `write` store it. */
async function storeRule(
  db: Database,
  userId: string,
  { contains, byMerchant, tagId }: TagRuleFields,
  write: (values: Omit<TagRuleFields, 'applyToPast'>) => Promise<{ id: string }>,
): Promise<string> {
  enforce(checkRuleText(contains));
  await readTag(db, userId, tagId);
  const { id } = await write({ contains: tidy(contains), byMerchant, tagId }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? new HttpError(409, RULE_EXISTS) : error;
  });
  return id;
}

/** Tags the past if the rule asks for it, as a change that can be undone. */
const tagPast = (db: Database, userId: string, rule: TagRuleFields, changeId: string) =>
  applyChange(
    db,
    userId,
    changeId,
    sql`select id as transaction_id, account_id, posted_at, seq, ${rule.tagId}::uuid as tag_id,
        null::numeric as part, true as added
      from transactions
      where ${rule.applyToPast ?? false} and ${pastMatches(userId, rule)} and ${wouldGet(rule.tagId)}`,
  );

export const createRule = (db: Database, userId: string, rule: TagRuleFields): Promise<string> =>
  inTurn(db, userId, async (db) => {
    const changeId = randomUUID();
    const id = await storeRule(db, userId, rule, (values) =>
      db
        .insertInto('tagRules')
        .values({ ...values, userId, changeId })
        .returning('id')
        .executeTakeFirstOrThrow(),
    );
    await tagPast(db, userId, rule, changeId);
    return id;
  });

export const editRule = (
  db: Database,
  userId: string,
  id: string,
  changes: Partial<TagRuleFields>,
): Promise<SavedRule> =>
  inTurn(db, userId, async (db) => {
    const rule = { ...(await readRule(db, userId, id)), ...changes };
    await storeRule(db, userId, rule, (values) =>
      db
        .updateTable('tagRules')
        .set(values)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('Rule')),
    );
    const change = rule.applyToPast ? await tagPast(db, userId, rule, randomUUID()) : null;
    return { ...(await readRule(db, userId, id)), change };
  });

export const deleteRule = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'tagRules', { id, userId }, 'Rule');

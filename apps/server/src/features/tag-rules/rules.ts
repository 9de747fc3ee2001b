import { checkRuleText, RULE_EXISTS } from '@bank/contract/tag-rules';
import { tidy } from '@bank/contract/text';
import type { RulePreview, TagRule, TagRuleFields } from '@bank/contract/wire/tag-rules';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { enforce, HttpError, isUniqueViolation, notFound } from '../../core/errors';
import { inTurn } from '../bulk-tags/changes';
import { readTag } from '../tags/queries';
import { allMatches } from '../transactions/all-matches';
import { byLookUp } from '../transactions/matching';

const rulesOf = (db: Database, userId: string) =>
  db
    .selectFrom('tagRules')
    .innerJoin('tags', 'tags.id', 'tagId')
    .select(['tagRules.id', 'contains', 'tagId'])
    .select(sql<TagLabel>`json_build_object('id', tags.id, 'name', name, 'color', color)`.as('tag'))
    .where('tagRules.userId', '=', userId);

export const listRules = (db: Database, userId: string): Promise<TagRule[]> =>
  rulesOf(db, userId).orderBy('phrase').orderBy('tags.searchText').execute();

export const readRule = (db: Database, userId: string, id: string): Promise<TagRule> =>
  rulesOf(db, userId)
    .where('tagRules.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Rule'));

/** A search for the phrase's words narrows the rows quickly, and only those have their description folded. */
const pastMatches = async (db: Database, userId: string, contains: string) => sql`
  select id from (select id, description from transactions where ${await allMatches(db, userId, { q: contains })} offset 0) found
  where strpos(rule_fold(description), rule_fold(${contains})) > 0`;

export async function previewRule(
  db: Database,
  userId: string,
  contains: string,
  tagId?: string,
): Promise<RulePreview> {
  enforce(checkRuleText(contains));
  const { rows } = await sql<RulePreview>`
    select count(*), count(*) filter (where not ${byLookUp(sql`tag_id = ${tagId ?? null}`)}) as without_tag
    from (${await pastMatches(db, userId, contains)}) transactions`.execute(db);
  return rows[0] ?? { count: 0, withoutTag: 0 };
}

/** Checks a rule, has `write` store it, and tags the past if asked: all or nothing. */
async function saveRule(
  db: Database,
  userId: string,
  { contains, tagId, applyToPast }: TagRuleFields,
  write: (values: { contains: string; tagId: string }) => Promise<{ id: string }>,
): Promise<string> {
  enforce(checkRuleText(contains));
  await readTag(db, userId, tagId);
  const { id } = await write({ contains: tidy(contains), tagId }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? new HttpError(409, RULE_EXISTS) : error;
  });
  if (applyToPast) {
    await sql`
      insert into transaction_tags (transaction_id, tag_id)
      select id, ${tagId}::uuid from (${await pastMatches(db, userId, contains)}) past on conflict do nothing`.execute(
      db,
    );
  }
  return id;
}

export const createRule = (db: Database, userId: string, fields: TagRuleFields): Promise<string> =>
  inTurn(db, userId, (db) =>
    saveRule(db, userId, fields, (values) =>
      db
        .insertInto('tagRules')
        .values({ ...values, userId })
        .returning('id')
        .executeTakeFirstOrThrow(),
    ),
  );

export const editRule = (
  db: Database,
  userId: string,
  id: string,
  changes: Partial<TagRuleFields>,
): Promise<TagRule> =>
  inTurn(db, userId, async (db) => {
    await saveRule(db, userId, { ...(await readRule(db, userId, id)), ...changes }, (values) =>
      db
        .updateTable('tagRules')
        .set(values)
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('Rule')),
    );
    return readRule(db, userId, id);
  });

export const deleteRule = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'tagRules', { id, userId }, 'Rule');

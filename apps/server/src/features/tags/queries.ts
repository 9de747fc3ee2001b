import { checkTagName, defaultTagColor } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { Tag } from '@bank/contract/wire/tags';
import type { TagLabel } from '@bank/contract/wire/transactions';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { enforce, notFound } from '../../core/errors';

const tagsOf = (db: Database, userId: string) =>
  db.selectFrom('tags').select(['id', 'name', 'color']).where('userId', '=', userId);

const countedTagsOf = (db: Database, userId: string) =>
  tagsOf(db, userId).select(
    sql<number>`(select count(*) from transaction_tags where tag_id = tags.id)`.as('count'),
  );

export const listTags = (db: Database, userId: string): Promise<Tag[]> =>
  countedTagsOf(db, userId)
    .orderBy('searchText')
    .orderBy(sql`name_key collate "C"`)
    .execute();

export const readTag = (db: Database, userId: string, id: string): Promise<Tag> =>
  countedTagsOf(db, userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Tag'));

/** Inside a transaction, the tag found cannot be renamed or deleted until that ends. */
export const findTag = (db: Database, userId: string, name: string): Promise<TagLabel | undefined> =>
  tagsOf(db, userId)
    .where('nameKey', '=', sql<string>`tag_key(${tidy(name)})`)
    .forKeyShare()
    .executeTakeFirst();

/** Undefined when the name is in use. */
export const insertTag = (db: Database, userId: string, name: string, color = defaultTagColor(name)) =>
  db
    .insertInto('tags')
    .values({ userId, name: tidy(name), color })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'name', 'color'])
    .executeTakeFirst();

/** One tag for each distinct name, in the order given. A bad name is refused before any is created. */
export async function findOrCreateTags(
  db: Database,
  userId: string,
  names: readonly string[],
): Promise<TagLabel[]> {
  for (const name of names) enforce(checkTagName(name));
  const found = new Map<string, TagLabel>();
  for (const name of names) {
    let tag: TagLabel | undefined;
    // Goes round again only when another request created the name in between.
    while (!tag) tag = (await findTag(db, userId, name)) ?? (await insertTag(db, userId, name));
    found.set(tag.id, tag);
  }
  return [...found.values()];
}

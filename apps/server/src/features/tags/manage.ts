import { checkMerge, checkTagName, tagExists } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { Tag, TagFields } from '@bank/contract/wire/tags';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';
import { deleteOwn } from '../../core/database/own-rows';
import { enforce, HttpError, isUniqueViolation } from '../../core/errors';
import { findTag, insertTag, readTag } from './queries';

async function nameInUse(db: Database, userId: string, name: string): Promise<HttpError> {
  const other = await findTag(db, userId, name);
  return new HttpError(409, tagExists(other?.name ?? name), { tagId: other?.id });
}

export async function createTag(db: Database, userId: string, { name, color }: TagFields): Promise<string> {
  enforce(checkTagName(name));
  const tag = await insertTag(db, userId, name, color);
  if (!tag) throw await nameInUse(db, userId, name);
  return tag.id;
}

export async function editTag(
  db: Database,
  userId: string,
  id: string,
  { name, color }: Partial<TagFields>,
): Promise<Tag> {
  if (name !== undefined) enforce(checkTagName(name));
  if (name ?? color) {
    await db
      .updateTable('tags')
      .set({ name: name && tidy(name), color })
      .where((eb) => eb.and({ id, userId }))
      .execute()
      .catch(async (error: unknown) => {
        throw name && isUniqueViolation(error) ? await nameInUse(db, userId, name) : error;
      });
  }
  return readTag(db, userId, id);
}

export const deleteTag = (db: Database, userId: string, id: string): Promise<void> =>
  deleteOwn(db, 'tags', { id, userId }, 'Tag');

export async function mergeTag(db: Database, userId: string, id: string, intoId: string): Promise<Tag> {
  await readTag(db, userId, id);
  enforce(checkMerge(id, intoId));
  await sql`select merge_tags(${id}, ${intoId})`.execute(db);
  return readTag(db, userId, intoId);
}

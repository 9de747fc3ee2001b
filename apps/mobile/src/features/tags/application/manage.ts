import type { Tag, TagFields } from '@bank/contract/wire/tags';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { updateCachedList } from '../../../core/query/cached-list';
import { refreshEverything } from '../../../core/query/query-client';
import { changeRows } from '../../transactions/application/row-cache';
import { replaceTag } from '../domain/tag-edits';
import { tagList } from './tags';

function replaceEverywhere(id: string, successor?: Tag): void {
  const label = successor && { id: successor.id, name: successor.name, color: successor.color };
  updateCachedList(tagList, (tags) => replaceTag(tags, id, successor));
  changeRows((row) =>
    row.tags.some((tag) => tag.id === id) ? { ...row, tags: replaceTag(row.tags, id, label) } : row,
  );
  // Searches, totals and rules all name tags.
  void refreshEverything();
}

export async function createTag(body: TagFields, idempotencyKey: string): Promise<void> {
  const tag = await api.call('POST /tags', { body, idempotencyKey });
  updateCachedList(tagList, (tags) => replaceTag(tags, tag.id, tag));
}

export async function editTag(id: string, body: Partial<TagFields>): Promise<void> {
  replaceEverywhere(id, await api.call('PATCH /tags/:id', { params: { id }, body }));
}

export async function mergeTag(id: string, intoTagId: string): Promise<void> {
  replaceEverywhere(id, await api.call('POST /tags/:id/merge', { params: { id }, body: { intoTagId } }));
}

export async function deleteTag(id: string): Promise<void> {
  await api.call('DELETE /tags/:id', { params: { id } }).catch(unlessAlreadyGone);
  replaceEverywhere(id);
}

import type { TagFields } from '@bank/contract/wire/tags';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { catchUp } from '../../../core/store/catch-up';

export const createTag = (body: TagFields, idempotencyKey: string): Promise<void> =>
  api.call('POST /tags', { body, idempotencyKey }).then(catchUp);

export const editTag = (id: string, body: Partial<TagFields>): Promise<void> =>
  api.call('PATCH /tags/:id', { params: { id }, body }).then(catchUp);

export const mergeTag = (id: string, intoTagId: string): Promise<void> =>
  api.call('POST /tags/:id/merge', { params: { id }, body: { intoTagId } }).then(catchUp);

export const deleteTag = (id: string): Promise<void> =>
  api.call('DELETE /tags/:id', { params: { id } }).catch(unlessAlreadyGone).then(catchUp);

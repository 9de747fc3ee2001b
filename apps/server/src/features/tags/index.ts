import { tagEndpoints } from '@bank/contract/wire/tags';
import { inTransaction } from '../../core/database/connection';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { readTransaction } from '../transactions/rows';
import { createTag, deleteTag, editTag, mergeTag } from './manage';
import { setParts } from './parts';
import { listTags, readTag } from './queries';
import { suggestTags } from './suggestions';
import { addTags, removeTag } from './tagging';

export const tags: Feature = {
  routes: routes(tagEndpoints, {
    'GET /tags': async ({ db, userId }) => wholeList(await listTags(db, userId)),
    'POST /tags': {
      create: ({ db, userId, body }) => createTag(db, userId, body),
      read: ({ db, userId }, id) => readTag(db, userId, id),
    },
    'PATCH /tags/:id': ({ db, userId, params, body }) => editTag(db, userId, params.id, body),
    'DELETE /tags/:id': ({ db, userId, params }) => deleteTag(db, userId, params.id),
    'POST /tags/:id/merge': ({ db, userId, params, body }) => mergeTag(db, userId, params.id, body.intoTagId),
    'GET /transactions/:id/tag-suggestions': async ({ db, userId, params }) =>
      wholeList(await suggestTags(db, userId, params.id)),
    'POST /transactions/:id/tags': {
      create: ({ db, userId, params, body }) => addTags(db, userId, params.id, [body]),
      read: ({ db, userId }, id) => readTransaction(db, userId, id),
    },
    'PATCH /transactions/:id/tags/:tagId': ({ db, userId, params: { id, tagId }, body }) =>
      inTransaction(db, async (db) => {
        await setParts(db, userId, id, new Map([[tagId, body.amount]]));
        return readTransaction(db, userId, id);
      }),
    'PATCH /transactions/:id/parts': ({ db, userId, params: { id }, body }) =>
      inTransaction(db, async (db) => readTransaction(db, userId, await addTags(db, userId, id, body.parts))),
    'DELETE /transactions/:id/tags/:tagId': ({ db, userId, params }) =>
      removeTag(db, userId, params.id, params.tagId),
  }),
};

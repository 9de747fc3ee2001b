import { tagEndpoints } from '@bank/contract/wire/tags';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { readTransaction } from '../transactions/rows';
import { createTag, deleteTag, editTag, mergeTag } from './manage';
import { listTags, readTag } from './queries';
import { suggestTags } from './suggestions';
import { addTag, removeTag } from './tagging';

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
      create: ({ db, userId, params, body }) => addTag(db, userId, params.id, body),
      read: ({ db, userId }, id) => readTransaction(db, userId, id),
    },
    'DELETE /transactions/:id/tags/:tagId': ({ db, userId, params }) =>
      removeTag(db, userId, params.id, params.tagId),
  }),
};

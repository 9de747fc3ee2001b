import { tagRuleEndpoints } from '@bank/contract/wire/tag-rules';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { createRule, deleteRule, editRule, listRules, previewRule, readRule } from './rules';

export const tagRules: Feature = {
  routes: routes(tagRuleEndpoints, {
    'GET /tag-rules': async ({ db, userId }) => wholeList(await listRules(db, userId)),
    'GET /tag-rules/preview': ({ db, userId, query }) => previewRule(db, userId, query),
    'POST /tag-rules': {
      create: ({ db, userId, body }) => createRule(db, userId, body),
      read: ({ db, userId }, id) => readRule(db, userId, id),
    },
    'PATCH /tag-rules/:id': ({ db, userId, params, body }) => editRule(db, userId, params.id, body),
    'DELETE /tag-rules/:id': ({ db, userId, params }) => deleteRule(db, userId, params.id),
  }),
};

import { cardEndpoints } from '@bank/contract/wire/cards';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { readCardOrder, reorderCard, selectCards, switchCard } from './queries';

export const cards: Feature = {
  routes: routes(cardEndpoints, {
    'GET /cards': async ({ db, userId }) => wholeList(await selectCards(db, userId).execute()),
    'PATCH /cards/:id': ({ db, userId, params, body }) => switchCard(db, userId, params.id, body.status),
    'POST /cards/:id/reorder': {
      create: ({ db, userId, params, body }) => reorderCard(db, userId, params.id, body.reason),
      read: ({ db, userId }, id) => readCardOrder(db, userId, id),
    },
  }),
};

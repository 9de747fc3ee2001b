import { movementEndpoints } from '@bank/contract/wire/movements';
import type { Feature } from '../../core/feature';
import { voidKey } from '../../core/http/idempotency';
import { routes } from '../../core/http/routes';
import { startDueMovements } from './due';
import { addMovement, markFailureSeen } from './movements';
import { listMovements, readMovement } from './queries';
import { cancelMovement, editMovement } from './scheduled';

export const movements: Feature = {
  routes: routes(movementEndpoints, {
    'GET /movements': ({ db, userId, query }) => listMovements(db, userId, query),
    'GET /movements/:id': ({ db, userId, params }) => readMovement(db, userId, params.id),
    'POST /movements': {
      create: ({ db, userId, body, idempotencyKey }) => addMovement(db, userId, body, idempotencyKey),
      read: ({ db, userId }, id) => readMovement(db, userId, id),
    },
    'POST /movements/void-key': async ({ db, userId, body }) => {
      const id = await voidKey(db, userId, 'POST /movements', body.idempotencyKey);
      return { made: id === null ? null : await readMovement(db, userId, id) };
    },
    'PATCH /movements/:id': ({ db, userId, params, body }) => editMovement(db, userId, params.id, body),
    'POST /movements/:id/cancel': ({ db, userId, params, body }) =>
      cancelMovement(db, userId, params.id, body?.endSeries),
    'POST /movements/:id/seen': ({ db, userId, params }) => markFailureSeen(db, userId, params.id),
  }),
  jobs: { start_due_movements: { schedule: '* * * * *', run: startDueMovements } },
};

import { alertEndpoints } from '@bank/contract/wire/alerts';
import { id } from '@bank/contract/wire/common';
import { z } from 'zod';
import type { Config } from '../../core/config';
import { wholeList } from '../../core/database/paging';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { addAlert, deleteAlert, editAlert, readAlert, selectAlerts } from './alerts';
import { deliver } from './delivery';
import { readDevice, registerDevice } from './devices';
import { openSenders } from './senders';
import type { Senders } from './senders/sender';

const sendersByServer = new WeakMap<Config, Senders>();
const sendPayload = z.object({ deliveryId: id });

export const alerts: Feature = {
  routes: routes(alertEndpoints, {
    'GET /alerts': async ({ db, userId }) => wholeList(await selectAlerts(db, userId).execute()),
    'POST /alerts': {
      create: ({ db, userId, body }) => addAlert(db, userId, body),
      read: ({ db, userId }, id) => readAlert(db, userId, id),
    },
    'PATCH /alerts/:id': ({ db, userId, params, body }) => editAlert(db, userId, params.id, body),
    'DELETE /alerts/:id': ({ db, userId, params }) => deleteAlert(db, userId, params.id),
    'POST /devices': {
      create: ({ db, sessionId, body }) => registerDevice(db, sessionId, body),
      read: ({ db, sessionId }, id) => readDevice(db, sessionId, id),
    },
  }),
  async setUp(app, services) {
    const senders = await openSenders(services.env);
    sendersByServer.set(services.config, senders);
    app.addHook('onClose', async () => senders.ios?.close?.());
  },
  jobs: {
    send_push: {
      run: (services, payload) =>
        deliver(services, sendersByServer.get(services.config) ?? {}, sendPayload.parse(payload).deliveryId),
    },
  },
};

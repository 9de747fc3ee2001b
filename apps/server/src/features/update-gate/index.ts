import { isBelowMinimum } from '@bank/contract/versions';
import { updateGateEndpoints } from '@bank/contract/wire/update-gate';
import { HttpError } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { clientInfo } from '../../core/http/mount';
import { routes } from '../../core/http/routes';
import { minimumReader } from './minimums';
import { promoteDueMinimums, readAppConfig } from './queries';

/** A retired app must still learn why, see the block lifted, and end its sign-in. */
const OPEN_TO_OLD_APPS = new Set<string | undefined>(['/health', '/config', '/auth/logout']);

const UPDATE_REQUIRED = {
  code: 'update_required',
  message: 'This version of the app is no longer supported. Update it to continue',
};

export const updateGate: Feature = {
  routes: routes(updateGateEndpoints, { 'GET /config': ({ db, client }) => readAppConfig(db, client) }),
  jobs: { promote_due_minimums: { schedule: '* * * * *', run: ({ db }) => promoteDueMinimums(db) } },
  setUp(app, services) {
    const minimumFor = minimumReader(services);
    // This runs ahead of each route's own hook, so before any token is checked or body is read.
    app.addHook('onRequest', async (request) => {
      const { platform, appVersion } = clientInfo(request);
      if (appVersion === null || OPEN_TO_OLD_APPS.has(request.routeOptions.url)) return;
      const minVersion = await minimumFor(platform);
      if (minVersion && isBelowMinimum(appVersion, minVersion))
        throw new HttpError(426, UPDATE_REQUIRED, { minVersion });
    });
  },
};

import { alertEndpoints } from '@bank/contract/wire/alerts';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const alerts: Feature = { routes: routes(alertEndpoints, {}) };

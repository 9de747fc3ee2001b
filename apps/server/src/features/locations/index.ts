import { locationEndpoints } from '@bank/contract/wire/locations';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const locations: Feature = { routes: routes(locationEndpoints, {}) };

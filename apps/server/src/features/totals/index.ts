import { totalEndpoints } from '@bank/contract/wire/totals';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const totals: Feature = { routes: routes(totalEndpoints, {}) };

import { payeeEndpoints } from '@bank/contract/wire/payees';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const payees: Feature = { routes: routes(payeeEndpoints, {}) };

import { depositEndpoints } from '@bank/contract/wire/deposits';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const deposits: Feature = { routes: routes(depositEndpoints, {}) };

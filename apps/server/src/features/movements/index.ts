import { movementEndpoints } from '@bank/contract/wire/movements';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const movements: Feature = { routes: routes(movementEndpoints, {}) };

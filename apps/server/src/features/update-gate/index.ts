import { updateGateEndpoints } from '@bank/contract/wire/update-gate';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const updateGate: Feature = { routes: routes(updateGateEndpoints, {}) };

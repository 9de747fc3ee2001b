import { exportEndpoints } from '@bank/contract/wire/exports';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const exportFiles: Feature = { routes: routes(exportEndpoints, {}) };

import { statementEndpoints } from '@bank/contract/wire/statements';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const statements: Feature = { routes: routes(statementEndpoints, {}) };

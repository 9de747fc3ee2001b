import { tagEndpoints } from '@bank/contract/wire/tags';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const tags: Feature = { routes: routes(tagEndpoints, {}) };

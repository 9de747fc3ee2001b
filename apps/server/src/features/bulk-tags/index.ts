import { bulkTagEndpoints } from '@bank/contract/wire/bulk-tags';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const bulkTags: Feature = { routes: routes(bulkTagEndpoints, {}) };

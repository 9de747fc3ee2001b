import { tagRuleEndpoints } from '@bank/contract/wire/tag-rules';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const tagRules: Feature = { routes: routes(tagRuleEndpoints, {}) };

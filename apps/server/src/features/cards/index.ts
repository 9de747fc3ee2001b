import { cardEndpoints } from '@bank/contract/wire/cards';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const cards: Feature = { routes: routes(cardEndpoints, {}) };

import { noteEndpoints } from '@bank/contract/wire/notes';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';

export const notes: Feature = { routes: routes(noteEndpoints, {}) };

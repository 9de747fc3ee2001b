import { noteEndpoints } from '@bank/contract/wire/notes';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { saveNote } from './save-note';

export const notes: Feature = {
  routes: routes(noteEndpoints, {
    'PATCH /transactions/:id/note': ({ db, userId, params, body }) => saveNote(db, userId, params.id, body),
  }),
};

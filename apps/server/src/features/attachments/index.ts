import { attachmentEndpoints } from '@bank/contract/wire/attachments';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { openPhoto, stagePhoto, storedFiles } from './files';
import {
  addAttachment,
  deleteAttachment,
  markAttachment,
  readAttachment,
  requireFreeId,
  requireTransaction,
} from './queries';

export const attachments: Feature = {
  routes: routes(attachmentEndpoints, {
    'POST /transactions/:id/attachments': {
      stageFiles: async ({ db, userId, params, uploads }, stage) => {
        // First, so that no image is decoded for a transaction that is not the caller's.
        await requireTransaction(db, userId, params.id);
        return stagePhoto(stage, userId, uploads.file);
      },
      create: async ({ db, userId, params, body }, staged) => {
        await requireFreeId(db, body.id);
        return addAttachment(db, userId, { ...body, ...storedFiles(staged), transactionId: params.id });
      },
      read: ({ db, userId }, id) => readAttachment(db, userId, id),
    },
    'GET /attachments/:id/file': async ({ db, files, userId, params, query }) =>
      openPhoto(files, await readAttachment(db, userId, params.id), query.size),
    'PATCH /attachments/:id': ({ db, userId, params, body }) =>
      body.kind ? markAttachment(db, userId, params.id, body.kind) : readAttachment(db, userId, params.id),
    'DELETE /attachments/:id': ({ db, userId, params }) => deleteAttachment(db, userId, params.id),
  }),
};

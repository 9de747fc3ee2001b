import { receiptEndpoints } from '@bank/contract/wire/receipts';
import { deleteOwn } from '../../core/database/own-rows';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { openPhoto, stagePhoto, storedFiles } from '../attachments/files';
import { fileByHand } from './filing';
import { matchNewCharges } from './new-charges';
import { addReceipt, listReceipts, readReceipt, receiptFiles } from './queries';
import { readWaitingFiles } from './reading';

export const receipts: Feature = {
  routes: routes(receiptEndpoints, {
    'POST /receipts': {
      stageFiles: ({ userId, uploads }, stage) => stagePhoto(stage, userId, uploads.file),
      create: ({ db, userId, body }, staged) => addReceipt(db, { ...body, ...storedFiles(staged), userId }),
      read: ({ db, userId }, id) => readReceipt(db, userId, id),
    },
    'GET /receipts': ({ db, userId, query }) => listReceipts(db, userId, query),
    'GET /receipts/:id': ({ db, userId, params }) => readReceipt(db, userId, params.id),
    'GET /receipts/:id/file': async ({ db, files, userId, params, query }) =>
      openPhoto(files, await receiptFiles(db, userId, params.id), query.size),
    'PATCH /receipts/:id': async ({ db, userId, params, body }) => {
      if (body.transactionId !== undefined) await fileByHand(db, userId, params.id, body.transactionId);
      return readReceipt(db, userId, params.id);
    },
    'DELETE /receipts/:id': ({ db, userId, params }) =>
      deleteOwn(db, 'receipts', { id: params.id, userId }, 'Receipt'),
  }),
  jobs: {
    read_receipts: {
      schedule: '* * * * *',
      alone: true,
      run: (services, _payload, stopping) => readWaitingFiles(services, stopping),
    },
    match_receipts: {
      schedule: '* * * * *',
      alone: true,
      run: (services, _payload, stopping) => matchNewCharges(services, stopping),
    },
  },
};

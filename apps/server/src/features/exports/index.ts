import { finished } from 'node:stream/promises';
import { EXPORT_TYPES, exportFileName } from '@bank/contract/exports';
import { exportEndpoints } from '@bank/contract/wire/exports';
import { bankToday } from '../../core/database/connection';
import type { Feature } from '../../core/feature';
import { routes, type Call } from '../../core/http/routes';
import { fairTurns } from '../../core/http/turns';
import { dropAbandonedBatches, openBatches } from './batches';
import { csvStream } from './csv';
import { endingWhenStalled } from './stall';
import { xlsxStream } from './xlsx';
import { zipStream } from './zip';

type Name = keyof typeof exportEndpoints;

const STALL_MS = 2 * 60_000;

/** An open export holds memory for as long as its reader takes. */
const openTurn = fairTurns({ eachCaller: 40, inAll: 120, patienceMs: 60_000 });

async function openExport({
  db,
  patientDb,
  files,
  userId,
  query: { format, ...filter },
}: Call<Name, (typeof exportEndpoints)[Name]>) {
  const fileName = exportFileName(format, await bankToday(db));
  const batches = await openBatches({ db, patientDb }, userId, filter);
  const file = {
    xlsx: () => xlsxStream(batches.read(), batches.count),
    csv: () => csvStream(batches.read()),
    zip: () => zipStream(batches.read(), files),
  }[format]();
  // If this fails, the job below cleans up.
  const content = endingWhenStalled(file, STALL_MS).once(
    'close',
    () => void batches.close().catch(() => undefined),
  );
  return {
    content,
    fileName,
    type: format === 'csv' ? `${EXPORT_TYPES.csv}; charset=utf-8` : EXPORT_TYPES[format],
  };
}

export const exportFiles: Feature = {
  routes: routes(exportEndpoints, {
    'GET /transactions/export': (call) =>
      new Promise((answer, refuse) => {
        openTurn(call.userId, async () => {
          const download = await openExport(call);
          answer(download);
          await finished(download.content);
        }).catch(refuse);
      }),
  }),
  jobs: { drop_abandoned_exports: { schedule: '41 * * * *', run: ({ db }) => dropAbandonedBatches(db) } },
};

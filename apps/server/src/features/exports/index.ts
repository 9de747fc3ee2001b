import { EXPORT_TYPES, exportFileName } from '@bank/contract/exports';
import { exportEndpoints } from '@bank/contract/wire/exports';
import { bankToday } from '../../core/database/connection';
import type { Feature } from '../../core/feature';
import { routes } from '../../core/http/routes';
import { dropAbandonedBatches, openBatches } from './batches';
import { csvStream } from './csv';
import { endingWhenStalled } from './stall';
import { xlsxStream } from './xlsx';
import { zipStream } from './zip';

const STALL_MS = 2 * 60_000;

export const exportFiles: Feature = {
  routes: routes(exportEndpoints, {
    'GET /transactions/export': async ({ db, patientDb, files, userId, query: { format, ...filter } }) => {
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
    },
  }),
  jobs: { drop_abandoned_exports: { schedule: '41 * * * *', run: ({ db }) => dropAbandonedBatches(db) } },
};

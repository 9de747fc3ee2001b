import { z } from 'zod';
import { EXPORT_FORMATS, EXPORT_TYPES } from '../exports';
import type { EndpointTable } from './endpoint';
import { transactionFilter } from './transactions';

export const exportEndpoints = {
  'GET /transactions/export': {
    summary:
      'The transactions that pass a filter as XLSX, as CSV, or as a ZIP of that CSV with their photos. Streamed',
    query: transactionFilter.extend({
      format: z.enum(EXPORT_FORMATS, 'must be xlsx, csv or zip').default('csv'),
    }),
    download: [EXPORT_TYPES.csv, EXPORT_TYPES.xlsx, EXPORT_TYPES.zip],
  },
} as const satisfies EndpointTable;

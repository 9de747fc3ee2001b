import { z } from 'zod';
import { text } from './common';
import type { EndpointTable } from './endpoint';
import { transaction } from './transactions';

export const noteEndpoints = {
  'PATCH /transactions/:id/note': {
    summary: "Set or clear a transaction's note",
    body: z.object({
      note: text.nullable().describe('Null or blank clears the note'),
      baseVersion: z
        .int32()
        .min(0)
        .optional()
        .describe('The `noteVersion` that was edited. A stale one gets 409 with `note` and `noteVersion`'),
    }),
    response: transaction,
  },
} as const satisfies EndpointTable;

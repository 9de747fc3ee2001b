import { z } from 'zod';
import { ATTACHMENT_KINDS } from '../attachments';
import { id } from './common';
import type { EndpointTable } from './endpoint';
import { attachment } from './transactions';

const kind = z.enum(ATTACHMENT_KINDS, `must be one of: ${ATTACHMENT_KINDS.join(', ')}`);

export const attachmentEndpoints = {
  'POST /transactions/:id/attachments': {
    summary: 'Add a photo to a transaction',
    files: ['file'],
    body: z.object({
      kind: kind.default('receipt'),
      id: id
        .optional()
        .describe('An id for the new photo, by which a sender that got no answer can recognise it'),
    }),
    response: attachment,
    creates: { key: 'optional' },
  },
  'GET /attachments/:id/file': {
    summary: 'A photo, or its thumbnail',
    query: z.object({ size: z.enum(['full', 'thumb']).optional() }),
    download: ['image/jpeg'],
  },
  'PATCH /attachments/:id': {
    summary: 'Mark a photo as a receipt, a check or something else',
    body: z.object({ kind: kind.optional() }),
    response: attachment,
  },
  'DELETE /attachments/:id': { summary: 'Delete a photo and its files' },
} as const satisfies EndpointTable;

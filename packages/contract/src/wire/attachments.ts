import { z } from 'zod';
import { ATTACHMENT_KINDS } from '../attachments';
import { id } from './common';
import type { EndpointTable } from './endpoint';
import { attachment } from './transactions';

const kind = z.enum(ATTACHMENT_KINDS, `must be one of: ${ATTACHMENT_KINDS.join(', ')}`);

export const chosenId = id
  .optional()
  .describe('An id for the new file, by which a sender that got no answer can recognize it');

const size = z.enum(['full', 'thumb', 'original']);
export type FileSize = z.output<typeof size>;

export const fileDownload = {
  query: z.object({
    size: size.optional().describe('A PDF gives its first page, unless this is `original`'),
  }),
  download: ['image/jpeg', 'application/pdf'],
} as const;

export const attachmentEndpoints = {
  'POST /transactions/:id/attachments': {
    summary: 'Add a photo or PDF to a transaction',
    files: ['file'],
    body: z.object({ kind: kind.default('receipt'), id: chosenId }),
    response: attachment,
    creates: { key: 'optional' },
  },
  'GET /attachments/:id/file': { summary: 'A photo or PDF, or its thumbnail', ...fileDownload },
  'PATCH /attachments/:id': {
    summary: 'Mark a photo as a receipt, a check or something else',
    body: z.object({ kind: kind.optional() }),
    response: attachment,
  },
  'DELETE /attachments/:id': { summary: 'Delete a photo and its files' },
} as const satisfies EndpointTable;

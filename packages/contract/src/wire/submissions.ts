import { z } from 'zod';
import { pageQuery, text } from './common';

/** How a phone finds out whether a movement or deposit has already been made. */
export const submissionQuery = pageQuery.extend({
  idempotencyKey: text.max(200).optional().describe('Only the item that was made with this key'),
  withinHours: z.coerce.number().int().min(1).max(8760).optional().describe('Only items made this recently'),
});
export type SubmissionQuery = z.output<typeof submissionQuery>;

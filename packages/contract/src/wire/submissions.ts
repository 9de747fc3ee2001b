import { z } from 'zod';
import { pageQuery, text } from './common';

/** How a phone finds out whether a movement or deposit has already been made. */
export const submissionQuery = pageQuery.extend({
  idempotencyKey: text.max(200).optional().describe('Only the item that was made with this key'),
  withinHours: z.coerce.number().int().min(1).max(8760).optional().describe('Only items made this recently'),
});
export type SubmissionQuery = z.output<typeof submissionQuery>;

export const IDEMPOTENCY_KEY = /^[ -~]{1,200}$/;

/** The endpoint that calls off a movement or deposit whose request may still be on its way. */
export const voidingKeyOf = <Item extends z.ZodType>(item: Item) => ({
  summary: 'Have every request with this key refused from now on, unless one has already gone through',
  body: z.object({ idempotencyKey: z.string().regex(IDEMPOTENCY_KEY, 'must be 1 to 200 ASCII characters') }),
  response: z.object({
    made: item.nullable().describe('What the key has already made. If null, it never will make anything'),
  }),
});

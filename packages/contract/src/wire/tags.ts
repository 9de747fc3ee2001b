import { z } from 'zod';
import { TAG_COLORS } from '../tags';
import { id, listOf, text } from './common';
import type { EndpointTable } from './endpoint';
import { tagLabel, transaction } from './transactions';

export const tag = tagLabel.extend({ count: z.number().describe('How many transactions carry it') });
export type Tag = z.output<typeof tag>;

const tagFields = z.object({ name: text, color: z.enum(TAG_COLORS).optional() });
export type TagFields = z.output<typeof tagFields>;

export const tagEndpoints = {
  'GET /tags': { summary: 'The tags, by name', response: listOf(tag) },
  'POST /tags': {
    summary: 'Create a tag. A name in use gets 409 tag_exists, with its tagId',
    body: tagFields,
    response: tag,
    creates: { key: 'optional' },
  },
  'PATCH /tags/:id': {
    summary: "Rename or colour a tag. Another tag's name gets 409 tag_exists, with its tagId",
    body: tagFields.partial(),
    response: tag,
  },
  'DELETE /tags/:id': { summary: 'Delete a tag, and take it off its transactions' },
  'POST /tags/:id/merge': {
    summary: "Move a tag's transactions and rules to another tag, and delete it. Answers the other tag",
    body: z.object({ intoTagId: id }),
    response: tag,
  },
  'GET /transactions/:id/tag-suggestions': {
    summary: "Tags for a transaction: those of the merchant's other transactions, then the latest used",
    response: listOf(tagLabel),
  },
  'POST /transactions/:id/tags': {
    summary: 'Put a tag on a transaction, creating the tag if it is new',
    body: z.object({
      name: text,
      tagId: id.optional().describe('That very tag, whatever it is named by now'),
    }),
    response: transaction,
    creates: { key: 'optional' },
  },
  'DELETE /transactions/:id/tags/:tagId': { summary: 'Take a tag off a transaction' },
} as const satisfies EndpointTable;

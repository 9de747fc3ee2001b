import { z } from 'zod';
import { MAX_PARTS } from '../parts';
import { TAG_COLORS } from '../tags';
import { id, listOf, money, text } from './common';
import type { EndpointTable } from './endpoint';
import { tagLabel, transaction } from './transactions';

export const tag = tagLabel.extend({ count: z.number().describe('How many transactions carry it') });
export type Tag = z.output<typeof tag>;

const tagFields = z.object({ name: text, color: z.enum(TAG_COLORS).optional() });
export type TagFields = z.output<typeof tagFields>;

const part = money
  .nullable()
  .describe('The part of the row that the tag covers, without a sign. Null is the whole');

const tagging = z.object({
  name: text,
  tagId: id.optional().describe('That very tag, whatever it is named by now'),
  amount: part.optional(),
});
export type Tagging = z.output<typeof tagging>;

export const tagEndpoints = {
  'GET /tags': { summary: 'The tags, by name', response: listOf(tag) },
  'POST /tags': {
    summary: 'Create a tag. A name in use gets 409 tag_exists, with its tagId',
    body: tagFields,
    response: tag,
    creates: { key: 'optional' },
  },
  'PATCH /tags/:id': {
    summary: "Rename or color a tag. Another tag's name gets 409 tag_exists, with its tagId",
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
    body: tagging,
    response: transaction,
    creates: { key: 'optional' },
  },
  'PATCH /transactions/:id/tags/:tagId': {
    summary: 'Say how much of a transaction one of its tags covers',
    body: z.object({ amount: part }),
    response: transaction,
  },
  'PATCH /transactions/:id/parts': {
    summary: 'Set the parts of several tags at once, adding those that the transaction lacks. All or nothing',
    body: z.object({ parts: z.array(tagging).min(1).max(MAX_PARTS) }),
    response: transaction,
  },
  'DELETE /transactions/:id/tags/:tagId': { summary: 'Take a tag off a transaction' },
} as const satisfies EndpointTable;

import { z } from 'zod';
import { PAYEE_KINDS } from '../payees';
import { id, listOf, text } from './common';
import type { EndpointTable } from './endpoint';

export const payeeDetails = z.object({
  kind: z.enum(PAYEE_KINDS),
  name: z.string(),
  accountRef: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
});

const payee = payeeDetails.extend({
  id,
  userId: id,
  linkedAccountId: id.nullable(),
  paidBefore: z.boolean().describe('Whether the user has confirmed a payment to these details'),
});
export type Payee = z.output<typeof payee>;

const payeeFields = z.object({
  kind: z.enum(PAYEE_KINDS),
  name: text,
  accountRef: text.nullish().describe('Required for a company'),
  phone: text.nullish().describe('A person needs this or an e-mail address'),
  email: text.nullish(),
  linkedAccountId: id
    .nullish()
    .describe('The outside account that this payee is. Payments to it are not spending'),
});
export type PayeeFields = z.output<typeof payeeFields>;

export const payeeEndpoints = {
  'GET /payees': { summary: 'Saved payees, by name', response: listOf(payee) },
  'POST /payees': {
    summary: 'Save a payee. If the same one exists, that is the answer',
    body: payeeFields,
    response: payee,
    creates: { key: 'optional' },
  },
  'PATCH /payees/:id': {
    summary: 'Edit a payee. Payments already confirmed are unchanged',
    body: payeeFields.partial(),
    response: payee,
  },
  'DELETE /payees/:id': { summary: 'Delete a payee. Payments already confirmed are unchanged' },
} as const satisfies EndpointTable;

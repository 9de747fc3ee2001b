import { z } from 'zod';
import { ACCOUNT_TYPES } from '../accounts';
import { day, id, instant, listOf, money, text } from './common';
import type { EndpointTable } from './endpoint';

export const account = z.object({
  id,
  userId: id,
  institutionId: id,
  institution: z.object({ id, name: z.string(), isHomeBank: z.boolean() }),
  nickname: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  last4: z.string(),
  availableBalance: money,
  currentBalance: money,
  currency: z.string(),
  isExternal: z.boolean(),
  closedOn: day.nullish().describe('Set from the day on which the bank closes the account'),
  balanceAsOf: day.nullable().describe('Outside accounts: the day of the latest balance stated'),
  updatedAt: instant,
});
export type Account = z.output<typeof account>;

const outsideAccount = z.object({
  institutionName: text,
  nickname: text,
  type: z.enum(ACCOUNT_TYPES),
  last4: text,
  currentBalance: money.describe('Negative for money owed'),
  balanceAsOf: day
    .optional()
    .describe('The day of that balance, by default today. Later rows are added to it'),
});
export type OutsideAccountFields = z.output<typeof outsideAccount>;

export const accountEndpoints = {
  'GET /accounts': { summary: 'Every account, at the bank and outside it', response: listOf(account) },
  'GET /accounts/:id/numbers': {
    summary:
      "An account's full number and the bank's routing number, each null where the bank has given none",
    response: z.object({ accountNumber: z.string().nullable(), routingNumber: z.string().nullable() }),
  },
  'POST /accounts': {
    summary: 'Add an outside account',
    body: outsideAccount,
    response: account,
    creates: { key: 'optional' },
  },
  'PATCH /accounts/:id': {
    summary: 'Edit an outside account',
    body: outsideAccount.partial(),
    response: account,
  },
  'DELETE /accounts/:id': { summary: 'Delete an outside account with its transactions' },
} as const satisfies EndpointTable;

import { z } from 'zod';
import { STATEMENTS_PAGE_SIZE } from '../limits';
import { day, id, listOf, money, pageQuery } from './common';
import type { EndpointTable } from './endpoint';

const statement = z.object({
  id,
  accountId: id,
  periodMonth: day.describe('The first day of the month'),
  filePath: z.string(),
  openingBalance: money,
  closingBalance: money,
  isImported: z.boolean().describe("The bank's own PDF, whose balances may differ from these, the ledger's"),
});
export type Statement = z.output<typeof statement>;

export const statementEndpoints = {
  'GET /statements': {
    summary: `Statements, newest first, by default ${STATEMENTS_PAGE_SIZE} to a page`,
    query: pageQuery.extend({ accountId: id.optional() }),
    response: listOf(statement),
  },
  'GET /statements/:id/file': { summary: "A statement's PDF", download: ['application/pdf'] },
} as const satisfies EndpointTable;

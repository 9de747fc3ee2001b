import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { total } from './totals';

const worth = z.object({ assets: total, debts: total.describe('Without a sign'), net: total });
export type Worth = z.output<typeof worth>;

const monthWorth = worth.extend({
  month: z.string().describe('YYYY-MM'),
  accountsMissing: z.number().describe('Accounts that have no data this early, and are left out'),
});
export type MonthWorth = z.output<typeof monthWorth>;

export const netWorthEndpoints = {
  'GET /net-worth': {
    summary: "What is owned and owed now, and at each month's end for up to ten years, oldest first",
    response: worth.extend({ byMonth: z.array(monthWorth) }),
  },
} as const satisfies EndpointTable;

import { z } from 'zod';
import { TOPICS } from '../changes';
import { account } from './accounts';
import { day, id } from './common';
import type { EndpointTable } from './endpoint';
import { tag } from './tags';
import { transaction } from './transactions';

const replacedAccount = z.object({
  accountId: id,
  firstLeftOut: z
    .object({ postedAt: day, seq: z.number() })
    .nullable()
    .describe('The place of the newest row that was not sent, if any'),
});

const changes = z.object({
  cursor: z.string().describe('For the next request'),
  changed: z.array(z.enum(TOPICS)).describe('The lists that may differ from those read before the cursor'),
  accounts: z.array(account).optional().describe('All of them, if any changed'),
  tags: z.array(tag).optional().describe('All of them, if any changed. A rename resends no transaction'),
  transactions: z.array(transaction),
  deletedIds: z.array(id).describe("Deleted transactions. A deleted account's are not listed"),
  replaced: z
    .array(replacedAccount)
    .describe('Accounts whose latest rows are all in `transactions`, in place of any held before'),
  lastSeq: z.number().describe('A transaction added from now on has a higher `seq`'),
});
export type Changes = z.output<typeof changes>;

export const changeEndpoints = {
  'GET /changes': {
    summary: 'What changed since a cursor. With none, or one that no longer holds, it starts afresh',
    query: z.object({ cursor: z.string().max(10_000).optional() }),
    response: changes,
  },
} as const satisfies EndpointTable;

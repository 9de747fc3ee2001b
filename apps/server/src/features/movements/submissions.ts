import type { SubmissionQuery } from '@bank/contract/wire/submissions';
import { sql } from 'kysely';
import { z } from 'zod';

/** Movements and deposits are both listed in the order made, newest first. */
export const bySeq = { key: z.int(), keyOf: ({ seq }: { seq: number }) => seq };

/** The conditions that the two lists share. `madeAt` names the table's column of that instant. */
export function submissionFilter(query: SubmissionQuery, madeAt: string, afterSeq: number | undefined) {
  const { idempotencyKey, withinHours } = query;
  const conditions = [sql`true`];
  if (idempotencyKey !== undefined) conditions.push(sql`idempotency_key = ${idempotencyKey}`);
  if (withinHours !== undefined)
    conditions.push(sql`${sql.ref(madeAt)} > bank_now() - make_interval(hours => ${withinHours})`);
  if (afterSeq !== undefined) conditions.push(sql`seq < ${afterSeq}`);
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

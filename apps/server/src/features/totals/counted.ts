import { asksForRests, onlyTagOf } from '@bank/contract/parts';
import type { TransactionFilter } from '@bank/contract/wire/transactions';
import { sql, type RawBuilder } from 'kysely';
import { inRange, IS_COUNTED, untaggedRests } from '../transactions/matching';

/** The part of a row of `transactions` that a filter asks for, or null. Undefined if it asks for whole rows. */
export function partUnder(userId: string, filter: TransactionFilter): RawBuilder<string | null> | undefined {
  const tagId = onlyTagOf(filter);
  if (!tagId && !asksForRests(filter)) return undefined;
  const parts = tagId
    ? sql`select seq, part from transaction_tags where tag_id = ${tagId} and part is not null and ${inRange(filter)}`
    : untaggedRests(userId, filter);
  // Read once into a map. As a join, each part could be compared with every row.
  return sql`((select jsonb_object_agg(seq, part) from (${parts}) parts) -> transactions.seq::text)::numeric`;
}

/**
 * What a row of `transactions` counts for under a filter. Every total and export adds up this one figure.
 * Its twin is `countsFor` in the contract.
 */
export function countsFor(userId: string, filter: TransactionFilter): RawBuilder<string> {
  const part = partUnder(userId, filter);
  const amount = part ? sql`coalesce(${part} * sign(amount), amount)` : sql`amount`;
  return sql`(case when ${IS_COUNTED} then ${amount} else 0.00 end)`;
}

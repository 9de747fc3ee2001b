import type { TransactionFilter } from '@bank/contract/wire/transactions';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../core/database/connection';
import { readAccount } from '../accounts/queries';
import { matching } from '../transactions/matching';

/** `matching`, with a 404 for an account that is not the user's, as the list gives. */
export async function checkedMatching(
  db: Database,
  userId: string,
  filter: TransactionFilter,
): Promise<RawBuilder<boolean>> {
  if (filter.accountId) await readAccount(db, userId, filter.accountId);
  return matching(userId, filter);
}

import { sql } from 'kysely';
import type { Database } from '../../core/database/connection';

/** Statements as the API shows them, joined to their accounts. */
export const selectStatements = (db: Database) =>
  db
    .selectFrom('statements')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['statements.id', 'accountId', 'periodMonth', 'filePath', 'openingBalance', 'closingBalance'])
    .select(sql<boolean>`imported_digest is not null`.as('isImported'));

/** The key of an account's statements among the advisory locks. Its own row would hold up its payments. */
export const statementsLock = (accountId: string) => sql`hashtext('statements'), hashtext(${accountId})`;

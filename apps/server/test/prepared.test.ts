import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, selectValue } from '../src/core/database/connection';
import { listTransactions } from '../src/features/transactions/list';
import { useBank } from './support/bank';

const bank = useBank();

function oneConnection() {
  const db = openDatabase(bank.env().DATABASE_URL, 1);
  onTestFinished(() => db.destroy());
  return db;
}

test('what a customer asks for does not add to the statements that a connection keeps', async () => {
  const [{ userId }, db] = [await bank.customer({ checking: '5' }), oneConnection()];
  const many = Array.from({ length: 5 }, (_, at) => [
    { q: `word${at}` },
    { q: 'many different words in one search'.split(' ').slice(at).join(' ') },
    { limit: at + 1 },
    { minAmount: `${at}.00` },
  ]);
  for (const query of [{}, ...many.flat()]) await listTransactions(db, userId, query);
  // The plain list, the searches for one word and for two, and the tags that a word may name.
  expect(await selectValue(db, sql`(select count(*) from pg_prepared_statements)`)).toBe(4);

  await bank.sql('alter table transactions add from_a_later_release text');
  expect((await listTransactions(db, userId, {})).items).toMatchObject([{ amount: '5.00' }]);
});

test('a plan that was made for small accounts does not read a large one whole', async () => {
  const [user, db] = [await bank.customer({ checking: '0' }), oneConnection()];
  const { userId, checking } = user;
  await bank.sql(`with added as (insert into users (display_name) select 'Many' from generate_series(1, 500) returning id)
    insert into accounts (user_id, nickname, type, last4) select id, 'Many', 'checking', '0000' from added`);
  await bank.sql(`insert into transactions (account_id, amount, description)
    select id, -1, 'Shop' from accounts, generate_series(1, 4) where nickname = 'Many'`);
  await bank.sql('alter table transactions set (autovacuum_enabled = false); analyze transactions');
  const { id } = await bank.post(checking, '-84.20', 'Xylophones');
  await user.post(`/transactions/${id}/tags`, { name: 'Music' });
  await bank.sql(
    "insert into transactions (account_id, amount, description) select $1, -1, 'Shop' from generate_series(1, 2000)",
    checking.id,
  );
  await db.transaction().execute(async (db) => {
    await sql`set local plan_cache_mode = force_generic_plan`.execute(db);
    const rowsRead = sql`(select seq_tup_read + idx_tup_fetch from pg_stat_xact_user_tables where relname = 'transactions')`;
    for (const scope of [{}, { accountId: checking.id }]) {
      for (const q of ['', 'xylophone', 'xylo phone', 'music', '84']) {
        const before = await selectValue(db, rowsRead);
        expect((await listTransactions(db, userId, { ...scope, q })).items).toHaveLength(q ? 1 : 50);
        expect((await selectValue(db, rowsRead)) - before, q).toBeLessThan(400);
      }
    }
  });
});

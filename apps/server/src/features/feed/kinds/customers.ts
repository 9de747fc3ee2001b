import { sql } from 'kysely';
import type { Database } from '../../../core/database/connection';
import { passwordHashProblem } from '../../session/password-hashes';
import { atMost, bad, coreId, oneLine, optional, textColumn, yesOrNo, type LineOf } from '../columns';
import type { FeedKind } from '../kind';
import { compare } from '../newer-values';

function readHash(cell: string): string {
  const problem = passwordHashProblem(cell);
  return problem ? bad(problem) : cell;
}

const columns = {
  customerId: coreId,
  username: oneLine(200),
  name: oneLine(200),
  address: optional(textColumn((cell) => atMost(500, cell.replace(/\r\n?/g, '\n')))),
  enrolled: optional(yesOrNo),
  passwordHash: optional({ ...textColumn(readHash), isSecret: true }),
};

async function addCustomers(
  db: Database,
  added: { id: string; line: LineOf<typeof columns> }[],
): Promise<void> {
  if (added.length === 0) return;
  const users = added.map(({ id, line }) => ({
    id,
    coreId: line.customerId,
    displayName: line.name,
    mailingAddress: line.address ?? '',
    enrolled: line.enrolled ?? true,
  }));
  const credentials = added.map(({ id, line: { username, passwordHash } }) => ({
    userId: id,
    username,
    passwordHash,
  }));
  await db.insertInto('users').values(users).execute();
  await db.insertInto('credentials').values(credentials).execute();
  // Guesses made before a username existed do not count against its owner.
  await sql`delete from sign_in_failures where username_hash = any(array(
    select username_hash(unnest(${credentials.map(({ username }) => username)}::text[]))))`.execute(db);
}

export const customers: FeedKind<typeof columns> = {
  columns,
  key: 'customer_id',
  twins: sql`
    select line, customer_id as core_id, u.id from staged s
    join credentials c on c.username_key = name_key(s.username) collate "default" join users u on u.id = c.user_id
    where u.core_id is null and not exists (select from users where core_id = s.customer_id)`,
  checks: (asOf) => [
    sql`
      select line, format('username "%s" is another customer''s. To pass it on, first send a file that renames them',
        s.username) from staged s
      join credentials c on c.username_key = name_key(s.username) collate "default" join users holder on holder.id = c.user_id
      left join users own on own.core_id = s.customer_id
      where coalesce(own.id <> holder.id, holder.core_id is not null)
        and not exists (select from value_times where row_id = own.id and field = 'username' and as_of > ${asOf})`,
    sql`
      select line, format('username "%s" is given to customer_id "%s" too', username, first) from (
        select *, first_value(customer_id) over (partition by name_key(username) order by line) as first from staged) named
      where customer_id <> first`,
  ],
  rowsPerStep: 500,
  stepsAtOnce: 1,

  async apply(step, lines) {
    const { db } = step;
    const known = await db
      .selectFrom('users')
      .innerJoin('credentials', 'userId', 'id')
      .select(['id', 'coreId', 'displayName', 'mailingAddress', 'enrolled', 'username', 'passwordHash'])
      .where(
        'coreId',
        'in',
        lines.map(({ customerId }) => customerId),
      )
      .execute();
    const pairs = await compare(step, {
      lines,
      known,
      coreIdOf: ({ customerId }) => customerId,
      valuesOf: ({ name, address, enrolled, username, passwordHash }) => {
        return { displayName: name, mailingAddress: address, enrolled, username, passwordHash };
      },
    });
    const changed = pairs.filter(({ changes }) => changes);
    for (const { id, changes: { username, passwordHash, ...profile } = {} } of changed) {
      await db
        .updateTable('credentials')
        .set({ userId: id, username, passwordHash })
        .where('userId', '=', id)
        .execute();
      await db
        .updateTable('users')
        .set({ id, ...profile })
        .where('id', '=', id)
        .execute();
    }
    const added = pairs.filter(({ row }) => !row);
    await addCustomers(db, added);
    return { added: added.length, changed: changed.length };
  },
};

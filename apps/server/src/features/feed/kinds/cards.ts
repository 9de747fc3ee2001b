import { checkLast4, tidyLast4 } from '@bank/contract/accounts';
import { sql } from 'kysely';
import { bad, coreId, lastDay, optional, textColumn, yesOrNo } from '../columns';
import type { FeedKind } from '../kind';
import { compare } from '../newer-values';
import { unknownAccounts } from '../staging';

const columns = {
  cardId: coreId,
  accountId: coreId,
  // A wrong one may be the card's whole number.
  last4: {
    ...textColumn((cell) => (checkLast4(cell) ? bad('is not 4 digits') : tidyLast4(cell))),
    isSecret: true,
  },
  expiresOn: lastDay,
  closed: optional(yesOrNo),
};

export const cards: FeedKind<typeof columns> = {
  columns,
  key: 'card_id',
  twins: sql`
    select line, card_id as core_id, c.id from staged s join accounts a on a.core_id = s.account_id
    join cards c on c.user_id = a.user_id and c.last4 = s.last4
    where c.core_id is null and not exists (select from cards where core_id = s.card_id)`,
  checks: () => [
    unknownAccounts,
    sql`
      select line, format('a debit card needs a checking or savings account, and "%s" is a %s account', account_id, type)
      from staged s join accounts a on a.core_id = s.account_id where type not in ('checking', 'savings')`,
    sql`
      select line, format('card_id "%s" belongs to another account', card_id) from staged s
      join cards c on c.core_id = s.card_id join accounts a on a.core_id = s.account_id where c.account_id <> a.id`,
  ],
  rowsPerStep: 200,
  stepsAtOnce: 1,

  async apply(step, lines) {
    const { db } = step;
    const known = await db
      .selectFrom('cards')
      .select(['id', 'coreId', 'last4', 'expiresOn', sql<boolean>`status = 'closed'`.as('closed')])
      .where(
        'coreId',
        'in',
        lines.map(({ cardId }) => cardId),
      )
      .execute();
    const pairs = await compare(step, {
      lines,
      known,
      coreIdOf: ({ cardId }) => cardId,
      valuesOf: ({ last4, expiresOn, closed }) => ({ last4, expiresOn, closed }),
    });
    const changed = pairs
      // Nothing reopens a card, and on and off are the customer's to choose.
      .map(({ id, changes: { closed, ...face } = {} }) => ({
        id,
        values: closed ? { ...face, status: 'closed' as const } : face,
      }))
      .filter(({ values }) => Object.keys(values).length > 0);
    for (const { id, values } of changed)
      await db.updateTable('cards').set(values).where('id', '=', id).execute();

    const added = pairs.filter(({ row }) => !row).map(({ id, line }) => ({ id, ...line }));
    await sql`
      insert into cards (id, core_id, account_id, last4, expires_on, status)
      select card.id, "cardId", a.id, card.last4, "expiresOn", case when closed or is_closed(a.id) then 'closed' else 'active' end
      from json_to_recordset(${JSON.stringify(added)})
        as card(id uuid, line int, "cardId" text, "accountId" text, last4 text, "expiresOn" date, closed boolean)
      join accounts a on a.core_id = "accountId" order by line`.execute(db);
    return { added: added.length, changed: changed.length };
  },
};

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();

async function customer() {
  const user = await bank.customer({ checking: '0' });
  return {
    ...user,
    spend: (description, ...flags) => bank.post(user.checking, '-5.00', description, ...flags),
    bulk: (body) => user.post('/transactions/bulk-tags', body),
    tagsOn: async ({ id }) => (await user.get(`/transactions/${id}`)).body.tags.map(({ name }) => name),
    tag: async (name) => (await user.post('/tags', { name })).body,
    rule: async (contains, { id }, more = {}) =>
      (await user.post('/tag-rules', { contains, tagId: id, ...more })).body,
  };
}

describe('bulk tagging', () => {
  test("another customer's rows, tags, accounts and changes are out of reach, and nothing is half done", async () => {
    const [me, other] = await Promise.all([customer(), customer()]);
    const [mine, theirs] = await Promise.all([me.spend('Mine'), other.spend('Theirs')]);
    const { undoId } = (await other.bulk({ filter: {}, add: ['Private'] })).body;
    const [theirTag] = (await other.get('/tags')).body.items;
    const theirRule = await other.rule('Theirs', theirTag);
    for (const answer of [
      await me.bulk({ transactionIds: [mine.id, theirs.id], add: ['Trip'] }),
      await me.bulk({ filter: {}, add: ['Trip'], remove: [theirTag.id] }),
      await me.bulk({ filter: { accountId: other.checking.id }, add: ['Trip'] }),
      await me.post(`/undo/${undoId}`),
      await me.post('/tag-rules', { contains: 'Mine', tagId: theirTag.id }),
      await me.patch(`/tag-rules/${theirRule.id}`, { contains: 'x' }),
      await me.delete(`/tag-rules/${theirRule.id}`),
      ...(await Promise.all(
        ['summary', 'photos', 'export'].map((path) =>
          me.get(`/transactions/${path}?accountId=${other.checking.id}`),
        ),
      )),
    ])
      expect(answer.status).toBe(404);
    expect((await me.get('/tags')).body.items).toEqual([]);
    expect((await me.bulk({ filter: {}, add: ['Trip'], undoId })).body.changed).toBe(1);
    expect(await other.tagsOn(theirs)).toEqual(['Private']);
  });

  test('a misspelled filter is refused, not read as "everything"', async () => {
    const me = await customer();
    const row = await me.spend('Rent');
    const { status, body } = await me.bulk({ filter: { query: 'coffee' }, add: ['Coffee'] });
    expect([status, body.message]).toEqual([400, expect.stringContaining('query')]);
    expect(await me.tagsOn(row)).toEqual([]);
  });

  test('changes sent at once all succeed, and each row is counted by one of them', async () => {
    const me = await customer();
    await bank.cli('generate', me.checking.id, '--count', 300);
    const orders = [
      ['A', 'B'],
      ['B', 'A'],
      ['A', 'B'],
      ['B', 'A'],
    ];
    const answers = await Promise.all(orders.map((add) => me.bulk({ filter: {}, add })));
    expect(answers.map(({ body }) => body.changed).sort()).toEqual([0, 0, 0, 300]);
  });

  test('a change cannot be undone after its tag was merged, or after a week', async () => {
    const me = await customer();
    const row = await me.spend('Inn');
    const [from, into] = [await me.tag('Trip'), await me.tag('Travel')];
    await me.post(`/transactions/${row.id}/tags`, { name: 'Trip' });
    const { undoId } = (await me.bulk({ filter: {}, add: ['Travel'] })).body;
    await me.post(`/tags/${from.id}/merge`, { intoTagId: into.id });
    expect((await me.post(`/undo/${undoId}`)).body.message).toBe('That change can no longer be undone');
    expect(await me.tagsOn(row)).toEqual(['Travel']);

    const [old, recent] = [randomUUID(), randomUUID()];
    await me.bulk({ filter: {}, add: ['Old'], undoId: old });
    await me.bulk({ filter: {}, add: ['Recent'], undoId: recent });
    await bank.sql(`update tag_changes set created_at = now() - interval '8 days' where id = $1`, old);
    await bank.runJob('drop_old_tag_changes');
    expect([(await me.post(`/undo/${old}`)).status, (await me.post(`/undo/${recent}`)).status]).toEqual([
      404, 200,
    ]);
  });
});

describe('rules', () => {
  test("tag their owner's rows that are inserted by SQL, once, by phrase and with no wildcards", async () => {
    const [me, other] = await Promise.all([customer(), customer()]);
    const dining = await me.tag('Dining');
    await me.rule('café émile', dining);
    await me.rule('EMILE', dining);
    await me.rule('50%  off', await me.tag('Sale'));
    const rows = await bank.sql(
      `insert into transactions (account_id, amount, description) values
        ($1, -1, 'CAFE   EMILE #12'), ($1, -1, 'Shoes 50%\u00a0OFF'), ($1, -1, '500 off'), ($1, -1, 'off 50%'), ($2, -1, 'Cafe Emile')
      returning id`,
      me.checking.id,
      other.checking.id,
    );
    expect(await Promise.all(rows.slice(0, 4).map(me.tagsOn))).toEqual([['Dining'], ['Sale'], [], []]);
    expect(await other.tagsOn(rows[4])).toEqual([]);
  });

  test('a row that gets its real name on posting is tagged, but a removed tag never comes back', async () => {
    const me = await customer();
    const coffee = await me.tag('Coffee');
    await me.rule('Juniper', coffee);
    const [renamed, removed, declined] = [
      await me.spend('SQ *4411', '--pending'),
      await me.spend('JUNIPER', '--pending'),
      await me.spend('SQ *4412', '--pending'),
    ];
    expect(await me.tagsOn(removed)).toEqual(['Coffee']);
    await me.post(`/transactions/${declined.id}/tags`, { name: 'Coffee' });
    await me.delete(`/transactions/${removed.id}/tags/${coffee.id}`);
    await me.bulk({ transactionIds: [declined.id], remove: [coffee.id] });
    const drinks = await me.tag('Drinks');
    await me.post(`/tags/${coffee.id}/merge`, { intoTagId: drinks.id });
    for (const { id } of [renamed, removed, declined])
      await bank.cli('settle', id, '--amount=-6.00', '--description', 'Juniper Coffee');
    expect(await Promise.all([renamed, removed, declined].map(me.tagsOn))).toEqual([['Drinks'], [], []]);
  });

  test("deleting a tag at the moment the bank posts a matching row does not fail the bank's write", async () => {
    const me = await customer();
    const tag = await me.tag('Fuel');
    await me.rule('Northway', tag);
    const deleting = await bank.pool().connect();
    await deleting.query('begin');
    await deleting.query('delete from tags where id = $1', [tag.id]);
    const posting = me.spend('Northway Fuel');
    await bank.untilWaiting(1);
    await deleting.query('commit');
    deleting.release();
    expect(await me.tagsOn(await posting)).toEqual([]);
  });
});

import { beforeAll, expect, test } from 'vitest';
import { useBank } from './support/bank';

const bank = useBank();
let user;
beforeAll(async () => void (user = await bank.customer({ checking: '500.00' })));

const newRow = async () => `/transactions/${(await bank.post(user.checking, '-1.00', 'Corner Pantry')).id}`;

test('of many devices that save on one version, one wins and the others see its note', async () => {
  const path = await newRow();
  const answers = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((device) =>
      user.patch(`${path}/note`, { note: `From ${device}`, baseVersion: 0 }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  const { note } = (await user.get(path)).body;
  for (const { body } of answers) expect(body).toMatchObject({ note, noteVersion: 1 });
});

test("someone else's note can be neither changed nor learned from a conflict", async () => {
  const path = await newRow();
  await user.patch(`${path}/note`, { note: 'Private' });
  const stranger = await bank.customer();
  for (const baseVersion of [undefined, 0, 1]) {
    const { status, bytes } = await stranger.patch(`${path}/note`, { note: 'Mine', baseVersion });
    expect([status, bytes.includes('Private')]).toEqual([404, false]);
  }
  expect((await user.get(path)).body.note).toBe('Private');
});

test.each([
  [{}, 400, 'note'],
  [{ note: 5 }, 400, 'note'],
  [{ note: 'a\0b' }, 400, 'note'],
  [{ note: '\ud83d' }, 400, 'note'],
  [{ note: 'a', baseVersion: -1 }, 400, 'baseVersion'],
  [{ note: 'a', baseVersion: 2 ** 40 }, 400, 'baseVersion'],
  [{ note: `a${'\u0301'.repeat(9000)}` }, 422, 'note'],
])('bad input %# is refused, naming its field', async (body, status, field) => {
  expect(await user.patch(`${await newRow()}/note`, body)).toMatchObject({ status, body: { field } });
});

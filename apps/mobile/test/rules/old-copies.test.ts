import { readdirSync, readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { fromOldList, readOldRows } from '../../src/core/store/old-copies';

const saved = vi.hoisted(() => ({ rows: [], photos: [] }));
vi.mock('../../src/core/storage/saved-copies', () => ({ readCopy: async () => ({ items: saved.rows }) }));
vi.mock('../../src/core/storage/user-storage', () => ({
  userEntry: () => ({ read: async () => saved.photos }),
}));

const RELEASES = new URL('../../../server/test/releases/', import.meta.url);
const LISTS = 'accounts alerts cards deposits movements payees statements tag-rules tags'.split(' ');

async function problemsOf(name, items) {
  const wire = await import(`../../../../packages/contract/src/wire/${name}.ts`);
  const [{ response }] = Object.values(wire).flatMap((table) => table[`GET /${name}`] ?? []);
  return response.safeParse({ items, nextCursor: null }).error?.issues;
}

// A phone saved the bank's answers as they came.
test.each(readdirSync(RELEASES))(
  'lists saved by %s get every field that the app now expects',
  async (release) => {
    const { answers } = JSON.parse(readFileSync(new URL(`${release}/expected.json`, RELEASES), 'utf8'));
    for (const name of LISTS)
      expect(await problemsOf(name, fromOldList(name, answers[`/${name}`].items)), name).toBeUndefined();

    saved.rows = answers['/transactions'].items;
    saved.photos = Object.values(answers).flatMap((answer) => answer.attachments ?? []);
    const { rows } = await readOldRows('any');
    expect(rows.flatMap((row) => row.attachments)).toHaveLength(1);
    expect(await problemsOf('transactions', rows)).toBeUndefined();
  },
);

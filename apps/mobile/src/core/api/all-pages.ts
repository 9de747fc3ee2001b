import { MAX_PAGE_SIZE } from '@bank/contract/limits';
import type { List, PageQuery } from '@bank/contract/wire/common';

/** The whole of a paged list that stays short. */
export async function allPages<Item>(fetchPage: (page: PageQuery) => Promise<List<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

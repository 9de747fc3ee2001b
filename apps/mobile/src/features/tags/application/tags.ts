import type { Tag } from '@bank/contract/wire/tags';
import { api } from '../../../core/api/api';
import { refreshCachedList, useCachedList, type CachedList } from '../../../core/query/cached-list';

export const tagList: CachedList<Tag> = {
  name: 'tags',
  fetch: async (signal) => (await api.call('GET /tags', { signal })).items,
};

/** The user's tags by name, with their counts. */
export const useTags = () => useCachedList(tagList);

export const refreshTags = () => refreshCachedList(tagList);

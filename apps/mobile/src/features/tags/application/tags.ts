import { refreshCachedList, useCachedList, wholeCachedList } from '../../../core/query/cached-list';

export const tagList = wholeCachedList('tags');

/** The user's tags by name, with their counts. */
export const useTags = () => useCachedList(tagList);

export const refreshTags = () => refreshCachedList(tagList);

import type { User } from '@bank/contract/wire/session';
import { api } from '../../../core/api/api';
import { useCachedList, type CachedList } from '../../../core/query/cached-list';

const profile: CachedList<User> = {
  name: 'profile',
  changesWith: ['profile'],
  fetch: async (signal) => [await api.call('GET /me', { signal })],
};

export const useProfile = (): User | undefined => useCachedList(profile).items?.[0];

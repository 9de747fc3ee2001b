import type { Nearby } from '@bank/contract/wire/locations';
import { userEntry } from '../../../core/storage/user-storage';

export type SavedSearch = Omit<Nearby, 'namesakes'> & { savedAt: number };

const entry = userEntry<SavedSearch>('last-location-search');

/** It is only a copy for when the bank cannot be reached, so neither call fails. */
export const lastSearch = {
  read: async (): Promise<SavedSearch | null> => (await entry.read().catch(() => undefined)) ?? null,
  write: (search: SavedSearch): Promise<void> => entry.write(search).catch(() => undefined),
};

import { useDrafts } from './drafts';

/** How many notes and photos a sign-out would lose, those on their way included. */
export const useUnsentCount = (): number =>
  useDrafts(({ drafts, unread = [] }) => Object.keys(drafts).length + unread.length);

/** What can change. Triggers in the database say which tables belong to each. */
export const TOPICS = [
  'accounts',
  'alerts',
  // Transactions came, went or count differently. An edited note or tag is only `transactions`.
  'amounts',
  'cards',
  'deposits',
  'movements',
  'payees',
  'profile',
  'receipts',
  'sessions',
  'statements',
  'tag-rules',
  'tags',
  'transactions',
] as const;
export type Topic = (typeof TOPICS)[number];

export const MAX_RECENT_ROWS_PER_ACCOUNT = 500;
const MAX_RECENT_ROWS = 6000;

/** How many of each account's latest transactions the feed starts a phone with. */
export const recentRowsPerAccount = (accountCount: number): number =>
  Math.min(MAX_RECENT_ROWS_PER_ACCOUNT, Math.ceil(MAX_RECENT_ROWS / accountCount));

import { foldForSearch } from './search';

/** Two merchants are the same when their keys are: Wal-Mart and Walmart. SQL twin: `merchant_key`. */
export const merchantKey = (merchant: string): string =>
  foldForSearch(merchant).replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, '') || merchant;

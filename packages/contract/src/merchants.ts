import { foldForSearch } from './search';

/** A row that an earlier release saved on the phone has only its description. */
export const merchantOf = (row: { merchant?: string; description: string }): string =>
  row.merchant ?? row.description;

/** Two merchants are the same when their keys are: Oak & Anvil and OAK-ANVIL. SQL twin: `merchant_key`. */
export const merchantKey = (merchant: string): string =>
  foldForSearch(merchant).replace(/[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g, '') || merchant;

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  refresh: 'Refresh',
  loading: 'Loading',
  openSettings: 'Open Settings',
  clearSearch: 'Clear search',
  offline: "You're offline",
  offlineSince: 'Offline – last updated at {{time}}',
  notRefreshed: 'Could not refresh',
  notRefreshedSince: 'Could not refresh – last updated at {{time}}',
  nothingSaved: 'Not saved on this phone',
  offlineHint: 'This will load by itself once you are back online.',
  loadFailed: 'That did not load',
  unexpectedError: 'Something went wrong. Try again.',
  dayMissing: 'Choose a date',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you typed has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  tabs: { Home: 'Home', MoveMoney: 'Move money', Deposit: 'Deposit', Cards: 'Cards', More: 'More' },
} as const;

/** By error code. A code that is not here shows the sentence that the bank or the rule gave. */
export const refusals = {
  network: 'The bank could not be reached. Check your connection and try again.',
  unavailable: 'The bank could not be reached. Try again shortly.',
  cancelled: 'That was canceled.',
  incorrect_credentials: 'Incorrect credentials',
  not_enrolled: 'Not enrolled in internet banking',
  account_locked: 'Account locked, contact the bank',
  idempotency_mismatch:
    'Your earlier attempt reached the bank after all. Check the list before saving again.',
} as const;

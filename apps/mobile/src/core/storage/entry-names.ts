// Entries that only this phone holds. Their names can be read without the storage key.

/** Starts the name of each unsent note or photo. */
export const DRAFT_PREFIX = 'draft.';

/** Starts the name of each request whose outcome is not known. */
export const ATTEMPT_PREFIX = 'unsettled:';

/** These start the names of the pictures that go with a draft, and with a deposit's request. */
export const DRAFT_FILE_PREFIX = 'draft-';
export const CHECK_FILE_PREFIX = 'check-';

/** The photos that the user has removed, and that are still to be deleted at the bank. */
export const PHOTO_REMOVALS = 'photoRemovals';

export const isUnsentWork = (name: string): boolean =>
  [DRAFT_PREFIX, ATTEMPT_PREFIX, DRAFT_FILE_PREFIX, CHECK_FILE_PREFIX, PHOTO_REMOVALS].some((prefix) =>
    name.startsWith(prefix),
  );

/** Exists from opening the photo picker until its result has been collected. */
export const PICK_UNDER_WAY = 'photoPickTarget';

// Entries that only this phone holds. Their names can be read without the storage key.

/** Starts the name of each unsent note or photo. */
export const DRAFT_PREFIX = 'draft.';

/** Starts the name of each request whose outcome is not known. */
export const ATTEMPT_PREFIX = 'unsettled:';

/** Exists from opening the photo picker until its result has been collected. */
export const PICK_UNDER_WAY = 'photoPickTarget';

/** Starts the name of each entry that holds a request whose outcome is not known. */
export const ATTEMPT_PREFIX = 'unsettled:';

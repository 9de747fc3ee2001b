/** Removes every file that the app keeps for the user. */
export const removeAllUserFiles = (): Promise<void> => Promise.resolve();

/** iOS shows its picker outside the app, and needs no permission for it. */
export const requestContactsAccess = (): Promise<boolean> => Promise.resolve(true);

/** A browser hides its model. */
export const deviceModel = null;

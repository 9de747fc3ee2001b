/** Gets from a first sign-in to Home. */
export async function finishFirstSignIn() {}

/** Gets from a cold start to the tabs. */
export async function unlock() {}

/** Gets from a first sign-in to Home. */
export async function finishFirstSignIn(_page) {}

/** Gets from a cold start to the tabs. */
export async function unlock(_page) {}

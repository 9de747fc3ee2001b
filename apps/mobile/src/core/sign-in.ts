import { queryClient } from './query/query-client';

/** All that the app holds in memory for one user. The wipe drops it whole. */
export interface SignIn {
  /** For slow work that must not reach the next user's storage. */
  ended: boolean;
  parts: Map<unknown, unknown>;
}

const newSignIn = (): SignIn => ({ ended: false, parts: new Map() });

let current = newSignIn();

export const currentSignIn = (): SignIn => current;

/**
 * Declares a part of the sign-in, such as a store, and returns its getter. Each sign-in makes its own at first use.
 * Work that keeps hold of a part can end after a wipe, and then changes only what nobody sees.
 */
export function perSignIn<Part>(make: (signIn: SignIn) => Part): () => Part {
  return () => {
    if (!current.parts.has(make)) current.parts.set(make, make(current));
    return current.parts.get(make) as Part;
  };
}

export function dropSignIn(): void {
  current.ended = true;
  current = newSignIn();
  queryClient.clear();
}

import { randomUUID } from 'node:crypto';
import { useBank } from '../../../server/test/support/bank';
import { createHttpClient } from '../../src/core/api/http-client';

export function httpClientAt(baseUrl, initialTokens) {
  const held = { tokens: initialTokens };
  const tokens = { current: () => held.tokens, replace: async (fresh) => void (held.tokens = fresh) };
  return {
    held,
    ...createHttpClient({ baseUrl, tokens, app: { version: '1.0.0', platform: 'ios' }, newId: randomUUID }),
  };
}

/** `customer(balances)` gives the app's client signed in at a real server, their accounts by type, and `post`. */
export function useCustomers() {
  const server = useBank();
  return async (balances = {}) => {
    const user = await server.customer(balances);
    return { ...user, server, api: httpClientAt(server.url(), user), post: server.post };
  };
}

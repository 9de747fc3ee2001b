import { randomUUID } from 'node:crypto';
import { useBank } from '../../../server/test/support/bank';
import { createFakeApi } from '../../src/core/api/fake/fake-client';
import { addFakeAccount } from '../../src/core/api/fake/handlers/accounts';
import { addFakeTransaction } from '../../src/core/api/fake/handlers/transactions';
import { createHttpClient } from '../../src/core/api/http-client';

export function httpClientAt(baseUrl, initialTokens) {
  const held = { tokens: initialTokens };
  const tokens = { current: () => held.tokens, replace: async (fresh) => void (held.tokens = fresh) };
  return {
    held,
    ...createHttpClient({ baseUrl, tokens, app: { version: '1.0.0', platform: 'ios' }, newId: randomUUID }),
  };
}

/**
 * Both implementations, for `describe.each(useClients())`. `customer(balances)` gives a signed-in `api`, their
 * accounts by type, and `post` to add a bank transaction; also `fake` or `server`, to arrange anything else.
 */
export function useClients() {
  const server = useBank();
  const real = async (balances = {}) => {
    const user = await server.customer(balances);
    return { ...user, server, api: httpClientAt(server.url(), user), post: server.post };
  };
  const inMemory = async (balances = {}) => {
    const fake = createFakeApi();
    const accounts = Object.entries(balances).map(([type, balance]) => [
      type,
      addFakeAccount(fake.bank, balance, { type }),
    ]);
    const post = async (account, amount, description) =>
      addFakeTransaction(fake.bank, account, { amount, description });
    return { ...fake.bank.users[0], ...Object.fromEntries(accounts), fake, api: fake, post };
  };
  return [
    { name: 'the HTTP client on the real server', customer: real },
    { name: 'the in-memory fake', customer: inMemory },
  ];
}

import type { Transaction } from '@bank/contract/wire/transactions';
import { useQuery } from '@tanstack/react-query';
import { api, onWrite } from '../api/api';
import { refreshChanged } from '../query/query-client';
import { perSignIn } from '../sign-in';
import { ALL_LEFT_OUT, applyChanges } from './holdings';
import { restoreStore, saveStore } from './saved-store';
import { bankStore, expectRows } from './store';

const ASK_EVERY_MS = 15_000;

/** All that a screen shows of the time, so that an answer with nothing new draws and saves nothing. */
const thisMinute = () => new Date().setSeconds(0, 0);

const feed = perSignIn((signIn) => {
  const store = bankStore();
  let running: Promise<void> | undefined;
  /** A write has ended since the request under way left, so its answer may be older than the write's. */
  let overtaken = false;

  /** Home need not wait for thousands of rows. */
  async function showAccountsFirst(): Promise<void> {
    const { items: accounts } = await api.call('GET /accounts');
    const firstLeftOut = Object.fromEntries(accounts.map(({ id }) => [id, ALL_LEFT_OUT]));
    store.setState({ accounts, firstLeftOut, updatedAt: thisMinute() });
    void saveStore();
  }

  async function ask(): Promise<void> {
    await restoreStore();
    if (signIn.ended) return;
    if (!store.getState().accounts) await showAccountsFirst();
    overtaken = false;
    const { cursor } = store.getState();
    const changes = await api.call('GET /changes', { query: { cursor } });
    if (overtaken || cursor !== store.getState().cursor) return ask();
    running = undefined;
    store.setState((held) => ({ ...applyChanges(held, changes), updatedAt: thisMinute(), error: null }));
    refreshChanged(changes.replaced.length > 0 ? [...changes.changed, 'older-rows'] : changes.changed);
    void saveStore();
  }

  function fail(error: Error): void {
    running = undefined;
    store.setState({ error });
  }

  return (afterWrite: boolean): Promise<void> => {
    if (afterWrite) overtaken = true;
    running ??= ask().catch(fail);
    return running;
  };
});

/** Asks the bank what changed, or joins the request under way. A failure lands in the store, and never rejects. */
export const catchUp = (): Promise<void> => feed()(false);

/** So that no feature has to say what its writes change. */
export const catchUpAfterWrites = () => onWrite(() => void feed()(true));

/** Catches up now, on each return to the app, on reconnecting and at intervals. */
export function useCatchingUp(enabled: boolean): void {
  useQuery({
    queryKey: ['changes'],
    queryFn: () => catchUp().then(() => null),
    enabled,
    staleTime: 0,
    refetchInterval: ASK_EVERY_MS,
    notifyOnChangeProps: [],
  });
}

/** Waits for a write to one row, and resolves once the store shows it. `rowAfter` makes the row from the answer. */
export async function writeRow<Answer>(
  id: string,
  write: Promise<Answer>,
  rowAfter: (answer: Answer, before: Transaction) => Transaction,
): Promise<Answer> {
  const before = bankStore().getState().rows.get(id);
  const keep = expectRows();
  const answer = await write;
  if (!before || !keep([rowAfter(answer, before)])) await catchUp();
  else void saveStore();
  return answer;
}

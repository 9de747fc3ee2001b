import type { MovementKind } from '@bank/contract/movements';
import { createStore, useStore } from 'zustand';
import { ApiError, isGateRefusal } from '../../../core/api/api-error';
import { i18n } from '../../../core/i18n/i18n';
import { errorMessage } from '../../../core/i18n/messages';
import { newId } from '../../../core/ids';
import { currentSignIn, perSignIn } from '../../../core/sign-in';
import { ATTEMPT_PREFIX } from '../../../core/storage/entry-names';
import { userEntry } from '../../../core/storage/user-storage';

interface Attempt<Request> {
  key: string;
  request: Request;
}

export type SubmissionState<Request, Item> =
  | { phase: 'restoring' }
  /** `turnedAway` is a first try that the bank refused to read, so Review shows again. */
  | { phase: 'idle'; turnedAway?: Attempt<Request> }
  | (Attempt<Request> & { phase: 'sending' | 'checking' | 'unknown'; progress?: number })
  | (Attempt<Request> & { phase: 'absent'; message?: string })
  | { phase: 'refused'; request: Request; message: string; code?: string }
  | { phase: 'calledOff'; request: Request }
  | { phase: 'made'; item: Item };

export type SubmissionKind = MovementKind | 'deposit';

interface Channel<Request, Item> {
  name: 'movement' | 'deposit';
  kindOf: (sent: Request | Item) => SubmissionKind;
  send: (attempt: Attempt<Request>, onProgress: (share: number) => void) => Promise<Item>;
  lookUp: (idempotencyKey: string) => Promise<Item | undefined>;
  /** Has the bank refuse the key from now on, unless it has already made something. */
  voidKey: (idempotencyKey: string) => Promise<{ made: Item | null }>;
  onMade: (item: Item) => void;
  /** Removes whatever was saved beside the request. */
  removeFiles?: () => Promise<unknown>;
}

const ignore = () => undefined;

/**
 * Sends something that must happen at most once. Its key and request are on the phone before the first byte
 * leaves, and stay there until the bank's answer is known. Until then no other request of its kind is taken.
 */
export function createSubmission<Request, Item>(channel: Channel<Request, Item>) {
  type State = SubmissionState<Request, Item>;
  const saved = userEntry<Attempt<Request>>(ATTEMPT_PREFIX + channel.name);
  const store = perSignIn(() =>
    createStore<{ state: State; madeCount: number; restored: boolean }>(() => ({
      state: { phase: 'restoring' },
      madeCount: 0,
      restored: false,
    })),
  );
  const current = () => store().getState().state;

  function begin() {
    const owner = currentSignIn();
    const { setState } = store();
    const show = (state: State) => setState({ state });
    const settle = async (state: State) => {
      if (owner.ended) return;
      // If this fails, the next start looks the key up again, which is harmless.
      await saved.remove().then(channel.removeFiles).catch(ignore);
      if (!owner.ended && state.phase === 'made') {
        channel.onMade(state.item);
        setState(({ madeCount }) => ({ madeCount: madeCount + 1 }));
      }
      show(state);
    };
    return { show, settle };
  }
  type Run = ReturnType<typeof begin>;

  async function send({ show, settle }: Run, attempt: Attempt<Request>, isRepeat: boolean): Promise<void> {
    let answered = false;
    show({ ...attempt, phase: 'sending' });
    try {
      const item = await channel
        .send(attempt, (progress) => answered || show({ ...attempt, phase: 'sending', progress }))
        .finally(() => (answered = true));
      await settle({ phase: 'made', item });
    } catch (error) {
      if (!isRepeat && isGateRefusal(error)) return settle({ phase: 'idle', turnedAway: attempt });
      if (!(error instanceof ApiError) || error.outcomeUnknown) return show({ ...attempt, phase: 'unknown' });
      // A repeat can be turned away at the door, while the attempt before it has arrived or still may.
      const earlier = isRepeat ? await channel.voidKey(attempt.key).catch(ignore) : { made: null };
      if (!earlier) return show({ ...attempt, phase: 'unknown' });
      const refusal = { request: attempt.request, message: errorMessage(error), code: error.code };
      await settle(earlier.made ? { phase: 'made', item: earlier.made } : { phase: 'refused', ...refusal });
    }
  }

  async function lookUp({ show, settle }: Run, attempt: Attempt<Request>): Promise<void> {
    show({ ...attempt, phase: 'checking' });
    const item = await channel.lookUp(attempt.key).catch(() => null);
    if (item) await settle({ phase: 'made', item });
    else show({ ...attempt, phase: item === null ? 'unknown' : 'absent' });
  }

  async function restore(): Promise<boolean> {
    const { getState, setState } = store();
    if (getState().restored) return false;
    setState({ restored: true, state: { phase: 'restoring' } });
    const run = begin();
    const attempt = await saved.read().catch(() => null);
    if (attempt === null) setState({ restored: false, state: { phase: 'idle' } });
    else await (attempt ? lookUp(run, attempt) : run.settle({ phase: 'idle' }));
    return Boolean(attempt);
  }

  /** A record that could not be read may be the only trace of money on its way, so nothing is saved over it. */
  async function findObstacle(): Promise<'earlierUnsettled' | 'earlierUnreadable' | undefined> {
    if (store().getState().restored) return undefined;
    const { setState } = store();
    const earlier = await saved.read().catch(() => null);
    if (earlier === undefined) return void setState({ restored: true });
    return earlier ? 'earlierUnsettled' : 'earlierUnreadable';
  }

  const ifWaiting = (step: (run: Run, attempt: Attempt<Request>) => Promise<void>) => async () => {
    const state = current();
    if (state.phase === 'unknown' || state.phase === 'absent')
      await step(begin(), { key: state.key, request: state.request });
  };

  return {
    name: channel.name,
    kindOf: channel.kindOf,
    current,
    useSubmissionState: () => useStore(store(), ({ state }) => state),
    /** Goes up with each one made, so that a form can start afresh. */
    useMadeCount: () => useStore(store(), ({ madeCount }) => madeCount),

    /** Once per sign-in, looks up what an earlier run left unsettled. True if there was something. It never sends. */
    restore,

    async submit(request: Request, saveFiles?: () => Promise<unknown>): Promise<void> {
      const state = current();
      if (state.phase !== 'idle') return;
      const run = begin();
      // The same request keeps its key, in case something on the way repeated it unseen.
      const again = JSON.stringify(state.turnedAway?.request) === JSON.stringify(request);
      const attempt = (again && state.turnedAway) || { key: newId(), request };
      run.show({ ...attempt, phase: 'sending' });
      const obstacle = await findObstacle();
      if (obstacle)
        return run.show({ phase: 'refused', request, message: i18n.t(`movements.sending.${obstacle}`) });
      try {
        await saveFiles?.();
        await saved.write(attempt);
      } catch {
        return run.settle({ phase: 'refused', request, message: i18n.t('movements.sending.notSaved') });
      }
      await send(run, attempt, false);
    },

    retry: ifWaiting((run, attempt) => send(run, attempt, true)),
    check: ifWaiting(lookUp),

    /** A slow request may yet arrive, so the phone lets go of it only once the bank has voided its key. */
    discard: ifWaiting(async ({ show, settle }, attempt) => {
      show({ ...attempt, phase: 'checking' });
      const answer = await channel.voidKey(attempt.key).catch(ignore);
      // Not shown as unknown, whose Retry would seem to repeat this step and would send the money.
      if (!answer) show({ ...attempt, phase: 'absent', message: i18n.t('movements.sending.notCalledOff') });
      else if (answer.made) await settle({ phase: 'made', item: answer.made });
      else await settle({ phase: 'calledOff', request: attempt.request });
    }),

    /** The user has seen the result. */
    dismiss(): void {
      if (!['made', 'refused', 'calledOff', 'idle'].includes(current().phase)) return;
      store().setState({ state: { phase: 'idle' } });
      void restore();
    },
  };
}

export type Submission<Request, Item> = ReturnType<typeof createSubmission<Request, Item>>;

import { create } from 'zustand';
import { api } from '../../../core/api/api';
import { OPEN_POLICY, readPolicy, readSavedPolicy, type Policy } from '../domain/policy';
import { dismissedVersion, savedPolicy } from '../infrastructure/saved';

interface State {
  policy: Policy;
  /** False only at launch, while there is nothing yet to decide by. */
  decided: boolean;
  /** The optional update that the user has turned down. */
  dismissed?: string;
}

export const usePolicyStore = create<State>(() => ({ policy: OPEN_POLICY, decided: false }));

export const usePolicy = (): Policy => usePolicyStore((state) => state.policy);

const ignore = () => undefined;

// Questions to the bank are numbered, so that a late answer to an earlier one is dropped.
let asked = 0;
let answered = 0;
let saving = Promise.resolve();

function accept(question: number, answer: unknown): boolean {
  if (question < answered) return true;
  const policy = readPolicy(answer, usePolicyStore.getState().policy, Date.now());
  if (!policy) return false;
  answered = question;
  usePolicyStore.setState({ policy, decided: true });
  // In order, so that the newest is the one that stays. A failed write is made good by the next check.
  saving = saving.then(() => savedPolicy.write(policy)).catch(ignore);
  return true;
}

export async function restorePolicy(): Promise<void> {
  const [saved, dismissed] = await Promise.all([
    savedPolicy.read().catch(ignore),
    dismissedVersion.read().catch(ignore),
  ]);
  const policy = answered === 0 && readSavedPolicy(saved);
  usePolicyStore.setState({ dismissed, ...(policy && { policy, decided: true }) });
}

/** Asks the bank for its policy. False when no usable answer came. */
export function checkPolicy(): Promise<boolean> {
  const question = ++asked;
  return api.call('GET /config').then(
    (answer) => accept(question, answer),
    () => false,
  );
}

/** Returns the function that puts a 426's minimum in force, unless a check begun since has been answered. */
export function noteRefusal(minVersion: unknown): () => void {
  const question = ++asked;
  return () => void accept(question, { minVersion });
}

export function dismissVersion(version: string): void {
  usePolicyStore.setState({ dismissed: version });
  dismissedVersion.write(version).catch(ignore);
}

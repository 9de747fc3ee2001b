import { isBelowMinimum } from '@bank/contract/versions';
import { AppState } from 'react-native';
import { onApiError } from '../../../core/api/api';
import { onReconnect } from '../../../core/api/connectivity';
import { appInfo } from '../../../core/config/app-info';
import { onReturn } from '../../../core/device/on-return';
import { refreshEverything } from '../../../core/query/query-client';
import { checkPolicy, noteRefusal, restorePolicy, usePolicyStore } from './policy';

const PATIENCE_MS = 2000;
const RECHECK_MS = 5000;

export type Verdict = 'undecided' | 'blocked' | 'open';

function verdictOf({ decided, policy }: ReturnType<typeof usePolicyStore.getState>): Verdict {
  if (!decided) return 'undecided';
  return isBelowMinimum(appInfo.version, policy.minVersion) ? 'blocked' : 'open';
}

export const useVerdict = (): Verdict => usePolicyStore(verdictOf);

export const isBlocked = (): boolean => verdictOf(usePolicyStore.getState()) === 'blocked';

/** Keeps the policy current for as long as the app runs. */
export function watchPolicy(): () => void {
  const deadlines = new Set<ReturnType<typeof setTimeout>>();
  let underWay = 0;
  let unanswered = false;
  let confirming = false;

  async function check() {
    underWay++;
    unanswered = !(await checkPolicy());
    underWay--;
  }

  /** Runs `next` once `work` is over, or has taken too long to wait for. */
  function afterAtMostAMoment(work: Promise<void>, next: () => void) {
    const finish = () => {
      clearTimeout(deadline);
      if (deadlines.delete(deadline)) next();
    };
    const deadline = setTimeout(finish, PATIENCE_MS);
    deadlines.add(deadline);
    void work.then(finish);
  }

  afterAtMostAMoment(restorePolicy().then(check), () => usePolicyStore.setState({ decided: true }));

  // The 426 may be a late one from before a rollback, so it counts only if the bank cannot be asked.
  const stopHearingRefusals = onApiError(({ status, body }) => {
    if (status !== 426 || confirming) return;
    confirming = true;
    const enforce = noteRefusal(body.minVersion);
    afterAtMostAMoment(check(), () => {
      confirming = false;
      enforce();
    });
  });
  const stopHearingReconnects = onReconnect(() => void check());
  // The screens behind the block were refused whatever they asked for.
  const stopHearingLifts = usePolicyStore.subscribe((now, before) => {
    if (verdictOf(before) === 'blocked' && verdictOf(now) === 'open') void refreshEverything();
  });
  const stopHearingReturns = onReturn(() => void check());
  const timer = setInterval(() => {
    const waiting = unanswered || isBlocked();
    if (waiting && underWay === 0 && AppState.currentState !== 'background') void check();
  }, RECHECK_MS);

  return () => {
    stopHearingRefusals();
    stopHearingReconnects();
    stopHearingLifts();
    stopHearingReturns();
    clearInterval(timer);
    for (const deadline of deadlines) clearTimeout(deadline);
    deadlines.clear();
  };
}

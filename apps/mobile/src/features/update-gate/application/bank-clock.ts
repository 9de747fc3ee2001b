import { setBankClock } from '../../../core/bank-day';
import { usePolicyStore } from './policy';

/** The bank's zone and time arrive, and are saved, with its policy. */
export function followBankClock(): void {
  setBankClock(usePolicyStore.getState().policy);
  usePolicyStore.subscribe(({ policy }) => setBankClock(policy));
}

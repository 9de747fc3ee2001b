import { isCashType, type AccountType } from './accounts';
import type { Cents } from './money';
import { refusal, type Refusal } from './refusal';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** What became of an alert's latest push. It is `unsent` when no phone could take it. */
export const PUSH_OUTCOMES = ['pending', 'sent', 'failed', 'unsent'] as const;

/** The app creates this Android channel, and the server names it in each push. */
export const ALERT_CHANNEL = 'alerts';

/** Zero warns of an overdraft. Only a debt, whose balance is negative, takes a threshold below that. */
export function checkThreshold(threshold: Cents, type: AccountType): Refusal | undefined {
  if (threshold >= 0 || !isCashType(type)) return undefined;
  return refusal('threshold_negative', 'Enter an amount of 0.00 or more', 'threshold');
}

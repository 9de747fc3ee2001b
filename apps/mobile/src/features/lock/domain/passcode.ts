export const PASSCODE_LENGTH = 4;
export const MAX_ATTEMPTS = 5;

export type Weakness = 'sameDigit' | 'run' | 'repeatedPair';

/** Why a passcode is too easy to guess. A run may wrap round, as 7890 does on a keyboard. */
export function weaknessOf(passcode: string): Weakness | undefined {
  const digits = [...passcode].map(Number);
  const steps = digits.slice(1).map((digit, index) => (digit - (digits[index] ?? 0) + 10) % 10);
  const always = (size: number) => steps.every((step) => step === size);
  if (always(0)) return 'sameDigit';
  if (always(1) || always(9)) return 'run';
  return passcode.slice(0, 2) === passcode.slice(2) ? 'repeatedPair' : undefined;
}

import type { Transaction } from '@bank/contract/wire/transactions';

export const STATUS_TONES = { pending: 'warning', posted: 'success', reversed: 'neutral' } as const;

export const statusOf = (row: Transaction) => (row.isReversed ? 'reversed' : row.status);

export function tileOf({ isTransfer, reversalOf, amount }: Transaction) {
  if (reversalOf) return { name: 'arrow-undo-outline', tone: 'neutral' } as const;
  if (isTransfer) return { name: 'swap-horizontal', tone: 'purple' } as const;
  return amount.startsWith('-')
    ? ({ name: 'arrow-up', tone: 'error' } as const)
    : ({ name: 'arrow-down', tone: 'success' } as const);
}

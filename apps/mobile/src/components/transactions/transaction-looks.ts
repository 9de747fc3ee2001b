import type { Transaction } from '@bank/contract/wire/transactions';

export const STATUS_TONES = { pending: 'warning', posted: 'success', reversed: 'neutral' } as const;

export const statusOf = (row: Transaction) => (row.isReversed ? 'reversed' : row.status);

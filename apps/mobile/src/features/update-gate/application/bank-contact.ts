import { useShallow } from 'zustand/react/shallow';
import type { Policy } from '../domain/policy';
import { usePolicyStore } from './policy';

export type BankContact = Pick<Policy, 'supportPhone' | 'supportUrl'>;

/** Undefined until the bank has given either. */
export const useBankContact = (): BankContact | undefined =>
  usePolicyStore(
    useShallow(({ policy: { supportPhone, supportUrl } }) =>
      supportPhone || supportUrl ? { supportPhone, supportUrl } : undefined,
    ),
  );

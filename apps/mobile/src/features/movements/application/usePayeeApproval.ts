import { formatMoney, toCents } from '@bank/contract/money';
import { checkPayeeUnchanged } from '@bank/contract/payees';
import { i18n } from '../../../core/i18n/i18n';
import { lock } from '../../lock/application/lock';
import { usePayees } from '../../payees/application/payees';
import type { MovementDraft } from '../domain/draft';

/** Whoever snatched the unlocked phone must not pay a stranger, so a first payment asks who is holding it. */
export function usePayeeApproval(): (draft: MovementDraft) => Promise<boolean> {
  const payees = usePayees().items;
  return async ({ payeeId, payee, amount }) => {
    const saved = payees?.find(({ id }) => id === payeeId);
    if (!payee || (saved?.paidBefore && !checkPayeeUnchanged(saved, payee))) return true;
    return lock.confirm({
      action: i18n.t('lock.newPayee.action', { amount: formatMoney(toCents(amount)), name: payee.name }),
      why: i18n.t('lock.newPayee.why'),
    });
  };
}

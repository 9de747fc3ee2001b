import { toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { submitter } from '../../../core/forms';
import { shownBalanceOf } from '../domain/overview';
import { addOutsideAccount, dayOfEntry, editOutsideAccount } from './accounts';
import {
  askForBalance,
  detailsOf,
  meansNegative,
  statedBalanceOf,
  useAccountFields,
} from './useAccountFields';

function valuesOf(account: Account) {
  const { institution, nickname, type, last4 } = account;
  const { meaning } = shownBalanceOf(account);
  const switches = { overdrawn: meaning === 'overdrawn', inCredit: meaning === 'inCredit' };
  return { institutionName: institution.name, nickname, type, last4, ...switches };
}

/** An edit opens with no balance, so that whatever is typed there is stated, even the same figure again. */
export function useOutsideAccountForm(account: Account | undefined, onSaved: () => void) {
  // Kept from the opening, so that the form stays an edit if the account goes meanwhile.
  const [{ opened, today }] = useState({ opened: account, today: dayOfEntry() });
  const start = opened && valuesOf(opened);
  const held = opened && toCents(opened.currentBalance);
  /** Cash held must not turn into a card's credit, or debt into an overdraft, unless the user says so. */
  const canKeep: typeof meansNegative = (values) =>
    held !== undefined && (held === 0 || held < 0 === meansNegative(values));
  const form = useAccountFields({ ...start, balanceAsOf: today }, (values) =>
    canKeep(values) && values.balanceAsOf === today ? undefined : askForBalance(values),
  );
  const [type, overdrawn, inCredit] = useWatch({
    control: form.control,
    name: ['type', 'overdrawn', 'inCredit'],
  });
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<ReturnType<typeof detailsOf>>(start);

  const submit = submitter(form, async (values) => {
    const details = detailsOf(values);
    if (opened) {
      // The type goes along, since it gave the balance its sign.
      const stated = values.balance.trim() ? { ...statedBalanceOf(values), type: values.type } : {};
      await editOutsideAccount(opened.id, { ...editsOf(details), ...stated });
    } else await withKey((key) => addOutsideAccount({ ...details, ...statedBalanceOf(values) }, key));
    onSaved();
  });
  return { form, submit, keepsBalance: canKeep({ type, overdrawn, inCredit }) };
}

import {
  ACCOUNT_TYPES,
  checkInstitutionName,
  checkLast4,
  checkNickname,
  isCashType,
} from '@bank/contract/accounts';
import { parseTypedAmount, toCents, toDecimal } from '@bank/contract/money';
import type { Account, OutsideAccountFields } from '@bank/contract/wire/accounts';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { boolean, object, string, type InferType } from 'yup';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { ruledText, submitter, typedAmount, validAmount } from '../../../core/forms';
import { phoneToday } from '../../../core/i18n/dates';
import { i18n } from '../../../core/i18n/i18n';
import { fromEntered, toEntered } from '../domain/entered-balance';
import { addOutsideAccount, editOutsideAccount } from './accounts';

const schema = object({
  institutionName: ruledText(checkInstitutionName),
  nickname: ruledText(checkNickname),
  type: string().oneOf(ACCOUNT_TYPES).required(),
  last4: ruledText(checkLast4),
  // On a debt, a minus could mean "owed", as statements print it, or the opposite.
  balance: typedAmount().test((typed, { parent, createError }) => {
    const { type } = parent as { type: Account['type'] };
    const ambiguous = !isCashType(type) && (parseTypedAmount(typed).amount ?? 0) < 0;
    return !ambiguous || createError({ message: i18n.t('accounts.unsignedOwed') });
  }),
  opposite: boolean().required(),
});
type Values = InferType<typeof schema>;

function valuesOf(account: Account | undefined): Values {
  if (!account)
    return { institutionName: '', nickname: '', type: 'checking', last4: '', balance: '', opposite: false };
  const { institution, nickname, type, last4, currentBalance } = account;
  const { amount, opposite } = toEntered(type, toCents(currentBalance));
  return { institutionName: institution.name, nickname, type, last4, balance: toDecimal(amount), opposite };
}

export function useOutsideAccountForm(account: Account | undefined, onSaved: () => void) {
  // Kept from the opening, so that the form stays an edit if the account goes meanwhile.
  const [opened] = useState(account);
  const form = useForm<Values>({ resolver: yupResolver(schema), defaultValues: valuesOf(opened) });
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<Omit<OutsideAccountFields, 'balanceAsOf'>>(
    opened && { ...opened, institutionName: opened.institution.name },
  );

  const submit = submitter(form, async ({ balance, opposite, ...details }) => {
    const currentBalance = toDecimal(fromEntered(details.type, { amount: validAmount(balance), opposite }));
    const entered = { currentBalance, balanceAsOf: phoneToday() };
    const edits = editsOf({ ...details, currentBalance });
    if (!opened) await withKey((key) => addOutsideAccount({ ...details, ...entered }, key));
    else if (edits.currentBalance === undefined) await editOutsideAccount(opened.id, edits);
    else {
      // The type gave the balance its sign.
      await editOutsideAccount(opened.id, { ...edits, ...entered, type: details.type });
    }
    onSaved();
  });
  return { form, submit };
}

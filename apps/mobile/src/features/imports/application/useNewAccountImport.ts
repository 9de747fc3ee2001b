import type { ImportPreview, PastImport } from '@bank/contract/wire/imports';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { submitter } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { addOutsideAccount, editOutsideAccount } from '../../accounts/application/accounts';
import {
  askForBalance,
  detailsOf,
  statedBalanceOf,
  useAccountFields,
} from '../../accounts/application/useAccountFields';
import type { ImportUnderWay } from './imports';

/** The form of an account that is made from a file. It starts with what the file says of the account. */
export function useNewAccountImport(
  { account, balance }: ImportPreview,
  { importInto, setAccountType }: ImportUnderWay,
  onDone: (done: PastImport) => void,
) {
  const [fileType] = useState(account.type);
  const form = useAccountFields(
    {
      institutionName: account.institutionName ?? '',
      last4: account.last4 ?? '',
      ...(fileType && { type: fileType, nickname: i18n.t(`imports.nicknames.${fileType}`) }),
    },
    (values) => (balance ? undefined : askForBalance(values)),
  );
  // Another type can change how the file's signs are read, so the bank reads it again.
  const type = useWatch({ control: form.control, name: 'type' });
  useEffect(() => setAccountType(type === fileType ? undefined : type), [fileType, type, setAccountType]);

  const withKey = useIdempotencyKey();
  // Kept, so that trying again after a failed import adds no second account.
  const [addedId, setAddedId] = useState<string>();
  const submit = submitter(form, async (values) => {
    const stated = balance
      ? { currentBalance: balance.amount, balanceAsOf: balance.asOf }
      : statedBalanceOf(values);
    const fields = { ...detailsOf(values), ...stated };
    if (addedId) await editOutsideAccount(addedId, fields);
    const id = addedId ?? (await withKey((key) => addOutsideAccount(fields, key)));
    setAddedId(id);
    onDone(await importInto(id));
  });
  return { form, submit };
}

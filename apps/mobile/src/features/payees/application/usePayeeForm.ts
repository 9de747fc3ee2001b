import {
  checkAccountRef,
  checkEmail,
  checkPayeeName,
  checkPhone,
  PAYEE_KINDS,
  tidyPayee,
  type PayeeKind,
} from '@bank/contract/payees';
import type { Payee, PayeeFields } from '@bank/contract/wire/payees';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { lazy, object, string } from 'yup';
import { useEdits } from '../../../core/api/useEdits';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { pickContact } from '../../../core/device/contacts';
import { ruledText, submitter } from '../../../core/forms';
import { addPayee, editPayee, usePayees } from './payees';

type Values = { kind: PayeeKind } & Record<
  'name' | 'accountRef' | 'phone' | 'email' | 'linkedAccountId',
  string
>;

/** Only the fields that the chosen kind shows are sent. */
const detailsOf = ({ kind, name, accountRef, phone, email }: Values) =>
  tidyPayee(kind === 'company' ? { kind, name, accountRef } : { kind, name, phone, email });

const schema = lazy((values: Values) =>
  object({
    kind: string().oneOf(PAYEE_KINDS).required(),
    name: ruledText(checkPayeeName),
    accountRef: ruledText(() => checkAccountRef(detailsOf(values))),
    phone: ruledText(() => checkPhone(detailsOf(values))),
    email: ruledText(() => checkEmail(detailsOf(values))),
    linkedAccountId: string().defined(),
  }),
);

const valuesOf = (payee: Payee | undefined): Values => ({
  kind: payee?.kind ?? 'company',
  name: payee?.name ?? '',
  accountRef: payee?.accountRef ?? '',
  phone: payee?.phone ?? '',
  email: payee?.email ?? '',
  linkedAccountId: payee?.linkedAccountId ?? '',
});

export function usePayeeForm(payee: Payee | undefined, onSaved: (outcome: 'saved' | 'alreadySaved') => void) {
  const form = useForm<Values>({ resolver: yupResolver(schema), defaultValues: valuesOf(payee) });
  const [known = []] = useState(usePayees().items);
  const withKey = useIdempotencyKey();
  const editsOf = useEdits<PayeeFields>(payee);
  const submit = submitter(form, async (values) => {
    const details = { ...detailsOf(values), linkedAccountId: values.linkedAccountId || null };
    const added = await (payee
      ? editPayee(payee.id, editsOf(details))
      : withKey((key) => addPayee(details, key)));
    onSaved(known.some(({ id }) => id === added?.id) ? 'alreadySaved' : 'saved');
  });

  const [contactsProblem, setContactsProblem] = useState<'denied' | 'failed'>();
  const fillFromContacts = async () => {
    const picked = (await pickContact?.().catch(() => undefined)) ?? 'failed';
    setContactsProblem(picked === 'denied' || picked === 'failed' ? picked : undefined);
    if (typeof picked === 'string') return;
    for (const field of ['name', 'phone', 'email'] as const)
      form.setValue(field, picked[field], { shouldDirty: true });
    form.clearErrors();
  };
  return { form, submit, contactsProblem, fillFromContacts: pickContact && (() => void fillFromContacts()) };
}

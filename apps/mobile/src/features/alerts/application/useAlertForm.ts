import { checkThreshold } from '@bank/contract/alerts';
import { magnitude, parseTypedAmount, toCents, toDecimal } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import type { BalanceAlert } from '@bank/contract/wire/alerts';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, string, type InferType } from 'yup';
import { useIdempotencyKey } from '../../../core/api/useIdempotencyKey';
import { submitter, typedAmount, validAmount } from '../../../core/forms';
import { i18n } from '../../../core/i18n/i18n';
import { isAlreadyPast, thresholdFor } from '../domain/threshold';
import { addAlert, editAlert, useAlerts } from './alerts';
import { askForNotifications } from './permission';

const schema = object({
  accountId: string().required(() => i18n.t('alerts.accountMissing')),
  // What is owed is typed without a sign too, so every account takes the rule for cash.
  threshold: typedAmount((amount) => checkThreshold(amount, 'checking')),
});

export function useAlertForm(
  accounts: Account[],
  alert: BalanceAlert | undefined,
  onSaved: (outcome: 'saved' | 'alreadySaved') => void,
) {
  const form = useForm<InferType<typeof schema>>({
    resolver: yupResolver(schema),
    defaultValues: alert
      ? { accountId: alert.accountId, threshold: toDecimal(magnitude(toCents(alert.threshold))) }
      : { accountId: accounts[0]?.id ?? '', threshold: '' },
  });
  const [accountId, typed] = useWatch({ control: form.control, name: ['accountId', 'threshold'] });
  const account = accounts.find(({ id }) => id === accountId);
  const { amount } = parseTypedAmount(typed);
  const [known = []] = useState(useAlerts().items);
  const withKey = useIdempotencyKey();

  const submit = submitter(form, async (values) => {
    if (!account) return form.setError('accountId', { message: i18n.t('alerts.accountMissing') });
    const body = { accountId, threshold: toDecimal(thresholdFor(account, validAmount(values.threshold))) };
    const added = await (alert ? editAlert(alert.id, body) : withKey((key) => addAlert(body, key)));
    onSaved(known.some(({ id }) => id === added?.id) ? 'alreadySaved' : 'saved');
    // The alert is saved whatever comes of this, and the list's banner offers it again.
    if (known.length === 0) askForNotifications().catch(() => undefined);
  });
  const alreadyPast =
    account && amount !== undefined && isAlreadyPast(account, thresholdFor(account, amount));
  return { form, submit, account, alreadyPast };
}

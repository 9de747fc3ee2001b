import { formatMoney, toCents } from '@bank/contract/money';
import { lastSchedulableDay, type MovementKind } from '@bank/contract/movements';
import type { Account } from '@bank/contract/wire/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDay, phoneToday } from '../../core/i18n/dates';
import { movementSubmission } from '../../features/movements/application/movements';
import { useMovementForm } from '../../features/movements/application/useMovementForm';
import type { MovementStart } from '../../features/movements/domain/draft';
import { EmptyState } from '../feedback/EmptyState';
import { DayField } from '../inputs/DayField';
import { AmountField, TextField } from '../inputs/TextField';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { AccountField } from './AccountField';
import { PayeeField } from './PayeeField';
import { RepeatFields } from './RepeatFields';

interface Props {
  kind: MovementKind;
  accounts: Account[];
  start: MovementStart | undefined;
}

export function MovementForm({ kind, accounts, start }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase } = movementSubmission.useSubmissionState();
  const { control, review, today, sources, limits } = useMovementForm({ kind, accounts, start }, (draft) =>
    navigation.navigate('SendMovement', { draft }),
  );
  if (kind === 'transfer' && accounts.length < 2) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={t('movements.oneAccountTitle')}
        body={t('movements.oneAccountBody')}
      />
    );
  }
  const [each, day] = [toCents(limits[kind]), toCents(limits.dailyPayment)];
  const limitHint = kind === 'payment' && each >= day ? 'day' : kind;
  return (
    <>
      <Card>
        <AccountField control={control} name="fromAccountId" label={t('movements.from')} accounts={sources} />
        {kind === 'transfer' ? (
          <AccountField control={control} name="toAccountId" label={t('movements.to')} accounts={accounts} />
        ) : (
          <PayeeField control={control} />
        )}
        <AmountField
          control={control}
          name="amount"
          label={t('movements.amount')}
          hint={t(`movements.limits.${limitHint}`, { each: formatMoney(each), day: formatMoney(day) })}
        />
        <DayField
          control={control}
          name="scheduledFor"
          label={t('movements.date')}
          hint={today === phoneToday() ? undefined : t('movements.otherDay', { day: formatDay(today) })}
          earliest={today}
          latest={lastSchedulableDay(today)}
        />
        <RepeatFields control={control} />
        <TextField
          control={control}
          name="memo"
          label={t('movements.memo')}
          placeholder={t('movements.optional')}
        />
      </Card>
      <Button label={t('movements.review')} needsConnection disabled={phase !== 'idle'} onPress={review} />
    </>
  );
}

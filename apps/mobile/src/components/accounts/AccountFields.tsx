import { ACCOUNT_TYPES, isCashType } from '@bank/contract/accounts';
import type { Cents } from '@bank/contract/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBankToday } from '../../core/bank-day';
import type { AccountForm } from '../../features/accounts/application/useAccountFields';
import { Notice } from '../feedback/Notice';
import { ChoiceField } from '../inputs/ChoiceField';
import { DayField } from '../inputs/DayField';
import { SwitchRow } from '../inputs/SwitchRow';
import { AmountField, TextField } from '../inputs/TextField';
import { Card } from '../kit/Card';
import { RowGroup } from '../kit/RowGroup';
import { balanceInWords } from './balance-words';

export function AccountFields({ form: { control } }: { form: AccountForm }) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField
        control={control}
        name="institutionName"
        label={t('accounts.institutionName')}
        autoCapitalize="words"
      />
      <TextField control={control} name="nickname" label={t('accounts.nickname')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="type"
        label={t('accounts.type')}
        choices={ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }))}
      />
      <TextField
        control={control}
        name="last4"
        label={t('accounts.last4')}
        inputMode="numeric"
        autoComplete="off"
      />
    </Card>
  );
}

interface BalanceProps {
  form: AccountForm;
  /** An existing account's balance, and whether it stays if none is typed. */
  held?: { amount: Cents; isKept: boolean };
}

export function BalanceFields({ form: { control, setValue, clearErrors }, held }: BalanceProps) {
  const { t } = useTranslation();
  const today = useBankToday();
  const [type, overdrawn, inCredit] = useWatch({ control, name: ['type', 'overdrawn', 'inCredit'] });
  const holdsCash = isCashType(type);
  return (
    <>
      {held?.isKept === false && (
        <Notice title={t(holdsCash || inCredit ? 'accounts.whatIsHeld' : 'accounts.whatIsOwed')} />
      )}
      <Card>
        <AmountField
          control={control}
          name="balance"
          label={t(holdsCash || inCredit ? 'accounts.balance' : 'accounts.balanceOwed')}
          {...(held?.isKept && {
            placeholder: '',
            hint: t('accounts.keptBalance', { balance: balanceInWords(type, held.amount) }),
          })}
        />
        <DayField
          control={control}
          name="balanceAsOf"
          label={t('accounts.asOf')}
          hint={t('accounts.asOfHint')}
          latest={today}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t(holdsCash ? 'accounts.overdrawnSwitch' : 'accounts.inCreditSwitch')}
          value={holdsCash ? overdrawn : inCredit}
          onChange={(value) => {
            setValue(holdsCash ? 'overdrawn' : 'inCredit', value, { shouldDirty: true });
            clearErrors('balance');
          }}
        />
      </RowGroup>
    </>
  );
}

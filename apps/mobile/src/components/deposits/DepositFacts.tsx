import type { Deposit, DepositRequest } from '@bank/contract/wire/deposits';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../core/i18n/dates';
import { FactRow } from '../kit/FactRow';
import { Pill } from '../kit/Pill';
import { RowGroup } from '../kit/RowGroup';
import { useAccountTitle } from '../movements/useAccountTitle';
import { statusPill } from './deposit-looks';

export function DepositFacts({ deposit }: { deposit: DepositRequest | Deposit }) {
  const { t } = useTranslation();
  const titleOf = useAccountTitle();
  return (
    <RowGroup>
      <FactRow label={t('deposits.account')}>{titleOf(deposit.accountId)}</FactRow>
      {'status' in deposit && <FactRow label={t('movements.date')}>{formatDay(deposit.submittedOn)}</FactRow>}
      {'status' in deposit && (
        <FactRow label={t('movements.status')}>
          <Pill {...statusPill(deposit.status)} />
        </FactRow>
      )}
      {'confirmationCode' in deposit && (
        <FactRow label={t('movements.code')}>{deposit.confirmationCode}</FactRow>
      )}
    </RowGroup>
  );
}

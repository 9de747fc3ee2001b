import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DepositReceipt } from '../../components/deposits/DepositReceipt';
import { ContactTheBank } from '../../components/help/ContactTheBank';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { markRejectionSeen, useDeposits } from '../../features/deposits/application/deposits';
import type { ScreenProps } from '../../navigation/routes';

export function DepositReceiptScreen({ route }: ScreenProps<'DepositReceipt'>) {
  const { t } = useTranslation();
  const opened = route.params.deposit;
  const deposit = useDeposits().items?.find(({ id }) => id === opened.id) ?? opened;
  const { id, status, rejectionSeen } = deposit;
  useEffect(() => {
    if (status === 'rejected' && !rejectionSeen) void markRejectionSeen(id);
  }, [id, status, rejectionSeen]);
  return (
    <Screen header={<Header title={t('movements.receipt')} />}>
      <DepositReceipt deposit={deposit} />
      {status === 'rejected' && <ContactTheBank />}
    </Screen>
  );
}

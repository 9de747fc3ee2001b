import type { Transaction } from '@bank/contract/wire/transactions';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import { markTransfer } from '../../features/own-transfers/application/transfers';
import { toastError } from '../feedback/toast';
import { SwitchRow } from '../inputs/SwitchRow';
import { Button } from '../kit/Button';
import { FactRow } from '../kit/FactRow';
import { SideRow } from './SideRow';

/** The switch that makes a row a transfer, and then its other side. */
export function TransferRows({ row, otherSide }: { row: Transaction; otherSide: Transaction | undefined }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'ownTransfers' });
  const online = useOnline();
  const { mutate, isPending } = useMutation({ mutationFn: markTransfer, onError: toastError });
  const other = row.isTransfer && otherSide;
  return (
    <>
      <SwitchRow
        icon="swap-horizontal"
        tone="purple"
        title={t('mark')}
        detail={t('markDetail')}
        value={row.isTransfer}
        disabled={!online || isPending}
        onChange={(isTransfer) => mutate({ id: row.id, isTransfer })}
      />
      {other && <SideRow row={other} />}
      {other && !other.isTransfer && (
        <FactRow label={t('isOtherSide')}>
          <Button
            compact
            needsConnection
            variant="secondary"
            label={t('markOther')}
            busy={isPending}
            onPress={() => mutate({ id: other.id, isTransfer: true })}
          />
        </FactRow>
      )}
    </>
  );
}

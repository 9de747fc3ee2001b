import { merchantOf } from '@bank/contract/merchants';
import { isCounted, isDebit } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTransferSides } from '../../features/own-transfers/application/transfers';
import { UnrecognizedRow } from '../help/UnrecognizedRow';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { TransferRows } from '../own-transfers/TransferRows';

/** The rarer things to do with a transaction, at the foot of its screen. */
export function TransactionActions({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFixed, otherSide } = useTransferSides(row);
  const rows = [
    !row.isTransfer && (
      <Row
        key="others"
        icon="storefront-outline"
        title={t(isDebit(row) ? 'merchants.others' : 'merchants.othersNotBought')}
        onPress={() => navigation.dispatch(StackActions.push('Search', { merchant: merchantOf(row) }))}
      />
    ),
    isCounted(row) && !isFixed && <TransferRows key="transfer" row={row} otherSide={otherSide} />,
    // The bank can do nothing about another bank's row.
    !row.isManual && <UnrecognizedRow key="unrecognized" row={row} />,
  ];
  return !row.isOpening && rows.some(Boolean) && <RowGroup>{rows}</RowGroup>;
}

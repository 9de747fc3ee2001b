import { merchantOf } from '@bank/contract/merchants';
import { isDebit } from '@bank/contract/transactions';
import type { Transaction } from '@bank/contract/wire/transactions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';

/** Opens every account's transactions with this one's merchant, and their sums. */
export function OtherPurchases({ row }: { row: Transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const merchant = merchantOf(row);
  if (row.isTransfer || row.isOpening) return null;
  return (
    <RowGroup>
      <Row
        icon="storefront-outline"
        title={t(isDebit(row) ? 'merchants.others' : 'merchants.othersNotBought')}
        onPress={() => navigation.dispatch(StackActions.push('Search', { merchant }))}
      />
    </RowGroup>
  );
}

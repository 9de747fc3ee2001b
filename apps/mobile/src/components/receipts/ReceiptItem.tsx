import { toCents } from '@bank/contract/money';
import type { Receipt, ReceiptCharge } from '@bank/contract/wire/receipts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { formatDay } from '../../core/i18n/dates';
import { useRow } from '../../core/store/store';
import { useAccounts } from '../../features/accounts/application/accounts';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Button } from '../kit/Button';
import { Money } from '../kit/Money';
import { SideBySide } from '../kit/SideBySide';
import { Tappable, type TappableProps } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { DeleteReceiptButton } from './DeleteReceiptButton';
import { ReceiptSummary } from './ReceiptSummary';
import { UndoButton } from './UndoButton';
import { useFiling } from './useFiling';

interface ChargeProps extends TappableProps {
  charge: ReceiptCharge;
  /** What a tap does. */
  action: string;
}

function ChargeButton({ charge, action, ...control }: ChargeProps) {
  const { merchant, amount, postedAt, accountId } = useRow(charge.id) ?? charge;
  const account = useAccounts().items?.find(({ id }) => id === accountId);
  const detail = [formatDay(postedAt), account?.nickname].filter(Boolean).join(' · ');
  return (
    <Tappable {...control} style={[styles.charge, { borderColor: useColors().outline }]}>
      <SideBySide align="baseline" beside={<Money signed amount={toCents(amount)} />}>
        <Text>{merchant}</Text>
      </SideBySide>
      <SideBySide
        align="baseline"
        beside={
          <Text variant="label" ink="accent">
            {action}
          </Text>
        }
      >
        <Text variant="detail" ink="second">
          {detail}
        </Text>
      </SideBySide>
    </Tappable>
  );
}

/** A receipt with its charge, or with the charges that it may belong to. */
export function ReceiptItem({ item: receipt }: { item: Receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { file, busy } = useFiling(receipt.id);
  const isFiled = receipt.state === 'filed';
  const open = (transactionId: string) => navigation.navigate('Transaction', { transactionId });
  return (
    <View style={styles.item}>
      <ReceiptSummary receipt={receipt} />
      {receipt.charges.map((charge) => (
        <ChargeButton
          key={charge.id}
          charge={charge}
          action={t(isFiled ? 'receipts.view' : 'receipts.fileHere')}
          disabled={busy || !(isFiled || online)}
          onPress={() => (isFiled ? open : file)(charge.id)}
        />
      ))}
      {isFiled ? (
        <UndoButton id={receipt.id} />
      ) : (
        <View style={styles.buttons}>
          <Button
            compact
            needsConnection
            variant="secondary"
            label={t(receipt.charges.length > 0 ? 'receipts.chooseOther' : 'receipts.choose')}
            disabled={busy}
            onPress={() => navigation.navigate('FileReceipt', { receipt })}
            style={styles.choose}
          />
          <DeleteReceiptButton id={receipt.id} disabled={busy || !online} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { padding: space.m, gap: space.s },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  choose: { flexGrow: 1, maxWidth: '100%' },
  charge: {
    borderWidth: 1,
    borderRadius: radius.field,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});

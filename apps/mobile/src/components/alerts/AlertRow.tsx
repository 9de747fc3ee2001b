import { formatMoney, toCents } from '@bank/contract/money';
import type { Account } from '@bank/contract/wire/accounts';
import type { BalanceAlert } from '@bank/contract/wire/alerts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { formatInstant } from '../../core/i18n/dates';
import { editAlert } from '../../features/alerts/application/alerts';
import { isAlreadyPast, readThreshold } from '../../features/alerts/domain/threshold';
import { ACCOUNT_LOOKS, accountTitle } from '../accounts/account-looks';
import { toastError } from '../feedback/toast';
import { SwitchKnob } from '../inputs/SwitchRow';
import { Row } from '../kit/Row';
import { Tappable } from '../kit/Tappable';

interface Props {
  alert: BalanceAlert;
  account: Account;
  onEdit: () => void;
}

export function AlertRow({ alert, account, onEdit }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: (enabled: boolean) => editAlert(alert.id, { enabled }),
    onError: toastError,
  });
  const threshold = toCents(alert.threshold);
  const { kind, amount } = readThreshold(account, threshold);
  const summary = t(`alerts.summary.${kind}`, { amount: formatMoney(amount) });
  const details = [
    accountTitle(account),
    isAlreadyPast(account, threshold) && t(`alerts.past.${kind}`),
    alert.lastFiredAt &&
      t(`alerts.lastPush.${alert.lastPush ?? 'sent'}`, { time: formatInstant(alert.lastFiredAt) }),
    alert.offForNewType && t('alerts.offForNewType'),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Row
          {...ACCOUNT_LOOKS[account.type]}
          title={summary}
          detail={details.filter(Boolean).join('\n')}
          onPress={onEdit}
        />
      </View>
      <Tappable
        role="switch"
        aria-label={t('alerts.enable', { account: account.nickname, summary })}
        aria-checked={alert.enabled}
        disabled={!online || isPending}
        onPress={() => mutate(!alert.enabled)}
        style={styles.switch}
      >
        <SwitchKnob on={alert.enabled} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  words: { flex: 1 },
  switch: { paddingRight: 14, justifyContent: 'center' },
});

import type { Movement } from '@bank/contract/wire/movements';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMovements } from '../../features/movements/application/movements';
import { EmptyState } from '../feedback/EmptyState';
import { NotLoaded } from '../feedback/NotLoaded';
import { StatusList, StatusRow } from '../submissions/StatusList';
import { CancelMovementButton } from './CancelMovementButton';
import { KIND_LOOKS, pillTone } from './movement-looks';
import { useRecipientName } from './useAccountTitle';

function MovementRow({ item: movement }: { item: Movement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, amount, status, scheduledFor, failureReason } = movement;
  return (
    <StatusRow
      {...KIND_LOOKS[kind]}
      title={useRecipientName(movement)}
      amount={amount}
      day={scheduledFor}
      status={{ label: t(`movements.statuses.${status}`), tone: pillTone(status) }}
      reason={failureReason}
      onPress={() => navigation.navigate('Movement', { movement })}
      action={status === 'scheduled' && <CancelMovementButton inRow movement={movement} />}
    />
  );
}

const soonestFirst = (a: Movement, b: Movement) => Date.parse(a.scheduledFor) - Date.parse(b.scheduledFor);

export function MovementList() {
  const { t } = useTranslation();
  const movements = useMovements();
  const { items } = movements;
  if (!items) return <NotLoaded {...movements} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('movements.emptyTitle')}
        body={t('movements.emptyBody')}
      />
    );
  }
  const scheduled = items.filter(({ status }) => status === 'scheduled').sort(soonestFirst);
  const recent = items.filter(({ status }) => status !== 'scheduled');
  return (
    <>
      <StatusList caption={t('movements.scheduledList')} items={scheduled} Item={MovementRow} />
      <StatusList caption={t('movements.recentList')} items={recent} Item={MovementRow} />
    </>
  );
}

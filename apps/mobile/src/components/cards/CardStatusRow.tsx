import type { DebitCard } from '@bank/contract/wire/cards';
import { useTranslation } from 'react-i18next';
import { useCardState } from '../../features/cards/application/cards';
import { maskedNumber } from '../accounts/account-looks';
import { Pill } from '../kit/Pill';
import { Row } from '../kit/Row';

const TONES = {
  active: 'success',
  off: 'neutral',
  reorder_pending: 'warning',
  closed: 'error',
  expired: 'error',
  unconfirmed: 'warning',
} as const;

export function CardStatusRow({ card }: { card: DebitCard }) {
  const { t } = useTranslation();
  const state = useCardState(card);
  return (
    <Row
      icon="card-outline"
      tone="info"
      title={t('cards.name', { number: maskedNumber(card) })}
      detail={card.orderStatus ? t(`cards.orders.${card.orderStatus}`) : undefined}
      trailing={<Pill label={t(`cards.statuses.${state}`)} tone={TONES[state]} />}
    />
  );
}

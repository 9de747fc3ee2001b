import type { DebitCard } from '@bank/contract/wire/cards';
import { useTranslation } from 'react-i18next';
import { maskedNumber } from '../accounts/account-looks';
import { Pill } from '../kit/Pill';
import { Row } from '../kit/Row';

const TONES = { active: 'success', off: 'neutral', reorder_pending: 'warning', closed: 'error' } as const;

export function CardStatusRow({ card }: { card: DebitCard }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="card-outline"
      tone="info"
      title={t('cards.name', { number: maskedNumber(card) })}
      detail={card.orderStatus ? t(`cards.orders.${card.orderStatus}`) : undefined}
      trailing={<Pill label={t(`cards.statuses.${card.status}`)} tone={TONES[card.status]} />}
    />
  );
}

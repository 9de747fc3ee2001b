import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../core/api/connectivity';
import { switchCard } from '../../features/cards/application/cards';
import type { HeldCard } from '../../features/cards/domain/card-state';
import { toastError } from '../feedback/toast';
import { SwitchRow } from '../inputs/SwitchRow';
import { Row } from '../kit/Row';

export function CardSwitch({ card, title }: { card: HeldCard; title: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: (on: boolean) => switchCard(card.id, on),
    onError: toastError,
  });
  const on = card.status === 'active';
  // Either position of a switch could be the wrong one.
  if (card.isUnconfirmed)
    return <Row icon="help" tone="warning" title={title} detail={t('cards.unconfirmedDetail')} />;
  return (
    <SwitchRow
      // Without a label the row is read as it is shown.
      aria-label={undefined}
      icon="power-outline"
      title={title}
      detail={t(isPending ? 'cards.confirming' : on ? 'cards.onDetail' : 'cards.offDetail')}
      value={on}
      aria-busy={isPending}
      disabled={!online || isPending}
      onChange={mutate}
    />
  );
}

import { isCardInUse } from '@bank/contract/cards';
import type { DebitCard } from '@bank/contract/wire/cards';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { switchCard } from '../../features/cards/application/cards';
import { space } from '../../theme/tokens';
import { toastError } from '../feedback/toast';
import { SwitchRow } from '../inputs/SwitchRow';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { CardFace } from './CardFace';
import { CardStatusRow } from './CardStatusRow';
import { ReorderSheet } from './ReorderSheet';

/** A card with its status and, while it is in use, its controls. */
export function CardPanel({ card }: { card: DebitCard }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [reordering, setReordering] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (on: boolean) => switchCard(card.id, on),
    onError: toastError,
  });
  const on = card.status === 'active';
  const inUse = isCardInUse(card.status);
  const disabled = !online || isPending;
  return (
    <View style={styles.panel}>
      <CardFace card={card} />
      <RowGroup>
        <CardStatusRow card={card} />
        {inUse && (
          <SwitchRow
            // Without a label the row is read as it is shown.
            aria-label={undefined}
            icon="power-outline"
            title={t('cards.switch')}
            detail={t(isPending ? 'cards.confirming' : on ? 'cards.onDetail' : 'cards.offDetail')}
            value={on}
            aria-busy={isPending}
            disabled={disabled}
            onChange={mutate}
          />
        )}
        {inUse && (
          <Row
            icon="repeat-outline"
            title={t('cards.reorder')}
            disabled={disabled}
            onPress={() => setReordering(true)}
          />
        )}
      </RowGroup>
      {reordering && inUse && <ReorderSheet card={card} onClose={() => setReordering(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.m, marginBottom: space.s } });

import { isCardInUse } from '@bank/contract/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { useCardState } from '../../features/cards/application/cards';
import type { HeldCard } from '../../features/cards/domain/card-state';
import { space } from '../../theme/tokens';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { CardFace } from './CardFace';
import { CardStatusRow } from './CardStatusRow';
import { CardSwitch } from './CardSwitch';

/** A card with its status and, while it is in use, its controls. */
export function CardPanel({ card, onReorder }: { card: HeldCard; onReorder: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const inUse = isCardInUse(card.status);
  const expired = useCardState(card) === 'expired';
  return (
    <View style={styles.panel}>
      <CardFace card={card} />
      <RowGroup>
        <CardStatusRow card={card} />
        {inUse && !expired && <CardSwitch card={card} title={t('cards.switch')} />}
        {inUse && (
          <Row icon="repeat-outline" title={t('cards.reorder')} disabled={!online} onPress={onReorder} />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.m, marginBottom: space.s } });

import type { DebitCard } from '@bank/contract/wire/cards';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appInfo } from '../../core/config/app-info';
import { useAccount } from '../../features/accounts/application/accounts';
import { useCardState } from '../../features/cards/application/cards';
import { useProfile } from '../../features/session/application/useProfile';
import { cardFace } from '../../theme/card-face';
import { radius, shadow, space } from '../../theme/tokens';
import { maskedNumber } from '../accounts/account-looks';
import { Text } from '../kit/Text';

function Figure({ caption, value }: { caption: string; value: string }) {
  return (
    <View style={styles.figure}>
      <Text variant="tiny" style={[styles.soft, styles.caption]}>
        {caption}
      </Text>
      <Text variant="strong" style={styles.ink}>
        {value}
      </Text>
    </View>
  );
}

/** The card as it looks in the hand, grayed unless it can be charged. */
export function CardFace({ card }: { card: DebitCard }) {
  const { t } = useTranslation();
  const holder = useProfile()?.displayName;
  const account = useAccount(card.accountId);
  const { expiresOn } = card;
  const state = useCardState(card);
  return (
    <View style={[styles.face, { backgroundColor: state === 'active' ? cardFace.active : cardFace.stopped }]}>
      <View style={styles.line}>
        <View style={styles.figure}>
          <Text variant="strong" style={styles.ink}>
            {appInfo.bankName}
          </Text>
          <Text variant="caption" style={styles.soft}>
            {[t('cards.debit'), account?.nickname].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {state === 'active' ? (
          <View style={styles.chip}>
            <View style={styles.contact} />
          </View>
        ) : (
          <View style={styles.stamp}>
            <Text variant="label" style={[styles.ink, styles.caption]}>
              {t(`cards.stamps.${state}`)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="heading" centered style={[styles.ink, styles.number]}>
        {`•••• •••• ${maskedNumber(card)}`}
      </Text>
      <View style={styles.line}>
        {holder ? <Figure caption={t('cards.holder')} value={holder} /> : null}
        <Figure caption={t('cards.expires')} value={`${expiresOn.slice(5, 7)}/${expiresOn.slice(2, 4)}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 190,
    padding: 22,
    borderRadius: radius.card,
    justifyContent: 'space-between',
    gap: space.gutter,
    ...shadow.hero,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.gutter },
  figure: { flexShrink: 1, gap: 2 },
  ink: { color: cardFace.ink },
  soft: { color: cardFace.softInk },
  caption: { textTransform: 'uppercase', letterSpacing: 0.8 },
  number: { letterSpacing: 2.5, fontWeight: '600' },
  chip: { width: 32, height: 26, padding: 6, borderRadius: 6, backgroundColor: cardFace.chip },
  stamp: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: cardFace.ink,
  },
  contact: { flex: 1, borderRadius: 3, borderWidth: 1, borderColor: cardFace.chipLine },
});

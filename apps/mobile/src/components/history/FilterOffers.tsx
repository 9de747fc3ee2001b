import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBankToday } from '../../core/bank-day';
import { i18n } from '../../core/i18n/i18n';
import type { History } from '../../features/history/application/useHistory';
import { SWITCHES, type Choices } from '../../features/history/domain/choices';
import { filtersNamedIn } from '../../features/history/domain/named-filters';
import { space } from '../../theme/tokens';
import { Chip } from '../kit/Chip';
import { Text } from '../kit/Text';
import { amountsLabel } from './AmountChip';
import { periodLabel } from './PeriodChip';

function labelOf(offer: Partial<Choices>): string {
  if (offer.period) return periodLabel(offer.period);
  const name = SWITCHES.find((each) => offer[each]);
  return name ? i18n.t(`history.filters.${name}`) : amountsLabel(offer.amounts ?? {});
}

/** Offers the filters that the search names in words. They are not applied unasked, since May is also a name. */
export function FilterOffers({ choices, choose }: Pick<History, 'choices' | 'choose'>) {
  const { t } = useTranslation();
  const offers = filtersNamedIn(choices.query, useBankToday());
  if (offers.length === 0) return null;
  return (
    <View style={styles.offers}>
      <Text variant="label" ink="second" aria-hidden>
        {t('search.filterBy')}
      </Text>
      {offers.map((offer) => (
        <Chip
          key={labelOf(offer)}
          icon="add"
          label={labelOf(offer)}
          aria-label={`${t('search.filterBy')} ${labelOf(offer)}`}
          onPress={() => choose(offer)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});

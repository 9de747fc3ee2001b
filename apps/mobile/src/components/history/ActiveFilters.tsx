import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { History } from '../../features/history/application/useHistory';
import { NO_CHIPS, SWITCHES } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { space } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { SideBySide } from '../kit/SideBySide';
import { Text } from '../kit/Text';
import { amountsLabel } from './AmountChip';
import { periodLabel } from './PeriodChip';

/** Names all that narrows the list and its sums, since a chip that is on may have scrolled out of sight. */
export function ActiveFilters({ choices, choose }: Pick<History, 'choices' | 'choose'>) {
  const { t } = useTranslation();
  const { merchant, period, tagIds, amounts } = choices;
  const names = [
    merchant,
    period !== 'all' && periodLabel(period),
    ...(useTags().items ?? []).map(({ id, name }) => tagIds.includes(id) && name),
    amounts && amountsLabel(amounts),
    ...SWITCHES.map((name) => choices[name] && t(`history.filters.${name}`)),
  ].filter(Boolean);
  const clear = (
    <Button
      compact
      variant="link"
      label={t('history.filters.clear')}
      aria-label={t('history.filters.clearAll')}
      onPress={() => choose(NO_CHIPS)}
      style={styles.clear}
    />
  );
  return (
    <SideBySide beside={clear}>
      <Text variant="detail" ink="second">
        {t('history.filters.active', { names: names.join(' · ') })}
      </Text>
    </SideBySide>
  );
}

const styles = StyleSheet.create({ clear: { marginVertical: -8, marginRight: -space.s } });

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounced } from '../../core/useDebounced';
import type { History } from '../../features/history/application/useHistory';
import { hasChips, NO_CHIPS } from '../../features/history/domain/choices';
import { space } from '../../theme/tokens';
import { SearchField } from '../inputs/SearchField';
import { Chip } from '../kit/Chip';
import { PeriodChip } from './PeriodChip';
import { TagsChip } from './TagsChip';

const SEARCH_DELAY_MS = 10;
const SWITCHES = ['untagged', 'spending', 'hasNote', 'hasPhoto'] as const;

type Props = Pick<History, 'choices' | 'choose'>;

/** It keeps the text to itself until typing pauses, so that a keystroke draws nothing else. */
export function SearchBox({ choices: { query }, choose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(query);
  const settled = useDebounced(typed.trim(), SEARCH_DELAY_MS);
  useEffect(() => {
    if (settled !== query) choose({ query: settled });
  }, [settled, query, choose]);
  return (
    <SearchField
      label={t('transactions.search')}
      placeholder={t('transactions.searchHint')}
      value={typed}
      onChangeText={setTyped}
    />
  );
}

export function FilterChips({ choices, choose }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('history.filters.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <PeriodChip period={choices.period} onChange={(period) => choose({ period })} />
      <TagsChip tagIds={choices.tagIds} onChange={(tagIds) => choose({ tagIds })} />
      {SWITCHES.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={t(`history.filters.${name}`)}
          selected={choices[name]}
          onPress={() => choose({ [name]: !choices[name] })}
        />
      ))}
      {hasChips(choices) && (
        <Chip
          icon="close"
          label={t('history.filters.clear')}
          aria-label={t('history.filters.clearAll')}
          onPress={() => choose(NO_CHIPS)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, and a chip's touch target is taller than the chip.
  strip: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -5 },
  chips: { paddingHorizontal: space.gutter, gap: space.s },
});

import type { SearchWord } from '@bank/contract/search';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShownTags } from '../../features/tags/application/row-tags';
import { holdsAnyWord } from '../../features/transactions/domain/match-reasons';
import { space } from '../../theme/tokens';
import { Text } from '../kit/Text';
import { TagChip } from './TagChip';

const MAX_SHOWN = 3;

/** A list row's first few tags. Those that a search matched lead, so they are never the ones left out. */
export function RowTags({ row, words }: { row: Transaction; words: SearchWord[] }) {
  const { t } = useTranslation();
  const chips = useShownTags(row)
    .map((tag) => ({ tag, marked: holdsAnyWord(tag.name, words) }))
    .sort((a, b) => Number(b.marked) - Number(a.marked));
  if (chips.length === 0) return null;
  return (
    <View style={styles.tags}>
      {chips.slice(0, MAX_SHOWN).map((chip) => (
        <TagChip key={chip.tag.id} {...chip} icon={chip.marked ? 'search' : undefined} />
      ))}
      {chips.length > MAX_SHOWN && (
        <Text variant="tiny" ink="second">
          {t('tags.more', { count: chips.length - MAX_SHOWN })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: 2, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});

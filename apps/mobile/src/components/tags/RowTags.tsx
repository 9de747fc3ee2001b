import { formatMoney, toCents } from '@bank/contract/money';
import type { SearchWord } from '@bank/contract/search';
import type { RowTag, Transaction } from '@bank/contract/wire/transactions';
import { useTranslation } from 'react-i18next';
import { useShownTags } from '../../features/tags/application/row-tags';
import { holdsAnyWord } from '../../features/transactions/domain/match-reasons';
import { Text } from '../kit/Text';
import { TagChip } from './TagChip';

const MAX_SHOWN = 3;

const withPart = (tag: RowTag) =>
  tag.amount ? { ...tag, name: `${tag.name} ${formatMoney(toCents(tag.amount))}` } : tag;

/** A list row's first few tags. Those that a search matched lead, so they are never the ones left out. */
export function RowTags({ row, words }: { row: Transaction; words: SearchWord[] }) {
  const { t } = useTranslation();
  const chips = useShownTags(row)
    .map((tag) => ({ tag: withPart(tag), marked: holdsAnyWord(tag.name, words) }))
    .sort((a, b) => Number(b.marked) - Number(a.marked));
  return (
    <>
      {chips.slice(0, MAX_SHOWN).map((chip) => (
        <TagChip key={chip.tag.id} {...chip} icon={chip.marked ? 'search' : undefined} />
      ))}
      {chips.length > MAX_SHOWN && (
        <Text variant="tiny" ink="second">
          {t('tags.more', { count: chips.length - MAX_SHOWN })}
        </Text>
      )}
    </>
  );
}

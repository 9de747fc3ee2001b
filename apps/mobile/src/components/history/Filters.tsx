import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../core/useDebounced';
import type { History } from '../../features/history/application/useHistory';
import { SWITCHES } from '../../features/history/domain/choices';
import { SearchField } from '../inputs/SearchField';
import { Chip } from '../kit/Chip';
import { ChipStrip, InView } from '../kit/ChipStrip';
import { AmountChip } from './AmountChip';
import { PeriodChip } from './PeriodChip';
import { TagsChip } from './TagsChip';

const SEARCH_DELAY_MS = 10;

type Props = Pick<History, 'choices' | 'choose'>;

/** It keeps the text to itself until typing pauses, so that a keystroke draws nothing else. */
export function SearchBox({ choices: { query }, choose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(query);
  const settled = useDebounced(typed.trim(), SEARCH_DELAY_MS);
  const search = useEffectEvent((text: string) => text !== query && choose({ query: text }));
  useEffect(() => void search(settled), [settled]);

  // Taking an offered filter takes its words out of the search.
  const [shown, setShown] = useState(query);
  if (shown !== query) {
    setShown(query);
    if (query !== settled) setTyped(query);
  }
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
  const { merchant, amounts } = choices;
  return (
    <ChipStrip label={t('history.filters.label')}>
      {merchant !== undefined && (
        <Chip
          selected
          icon="close"
          label={merchant}
          aria-label={t('search.dropMerchant', { merchant })}
          onPress={() => choose({ merchant: undefined })}
        />
      )}
      <PeriodChip period={choices.period} onChange={(period) => choose({ period })} />
      <TagsChip tagIds={choices.tagIds} onChange={(tagIds) => choose({ tagIds })} />
      <InView when={amounts !== undefined}>
        <AmountChip amounts={amounts} onChange={(range) => choose({ amounts: range })} />
      </InView>
      {SWITCHES.map((name) => (
        <InView key={name} when={choices[name]}>
          <Chip
            role="checkbox"
            label={t(`history.filters.${name}`)}
            selected={choices[name]}
            onPress={() => choose({ [name]: !choices[name] })}
          />
        </InView>
      ))}
    </ChipStrip>
  );
}

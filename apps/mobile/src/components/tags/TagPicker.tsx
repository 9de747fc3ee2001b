import { MAX_BULK_TAGS } from '@bank/contract/bulk-tags';
import { checkTagName, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refusalMessage } from '../../core/i18n/messages';
import { useTags } from '../../features/tags/application/tags';
import { FINDABLE_FROM, tagsHolding } from '../../features/tags/domain/offers';
import { ErrorText } from '../feedback/announcements';
import { NotLoaded } from '../feedback/NotLoaded';
import { SearchField } from '../inputs/SearchField';
import { Chip } from '../kit/Chip';
import { ChipRow } from '../kit/ChipRow';
import { useSingleTap } from '../kit/double-taps';
import { Text } from '../kit/Text';

interface Props {
  /** By name, since a tag that is yet to be created has no id. */
  picked: readonly string[];
  onPick: (name: string) => void;
  role?: 'checkbox' | 'radio';
  creates?: boolean;
  /** Hears of the tag whose whole name is typed, and of none. */
  onSpelledOut?: (name: string | undefined) => void;
}

/** The user's tags as chips, under a field that finds one. */
export function TagPicker({ picked, onPick, role, creates = false, onSpelledOut }: Props) {
  const { t } = useTranslation();
  const state = useTags();
  const [typed, setTyped] = useState('');
  const singleTap = useSingleTap();
  const { items: tags } = state;
  if (!tags) return <NotLoaded {...state} />;

  const all = [...picked.flatMap((name) => (tagNamed(tags, name) ? [] : { name })), ...tags];
  const text = tidy(typed);
  const found = tagsHolding(all, text);
  const isNew = creates && text !== '' && !tagNamed(all, text);
  const refusal = isNew ? checkTagName(text) : undefined;
  const type = (next: string) => {
    setTyped(next);
    onSpelledOut?.(tagNamed(tags, next)?.name);
  };
  const pick = (name: string) =>
    singleTap(() => {
      type('');
      onPick(name);
    });
  const label = t(creates ? 'tags.findOrCreate' : 'tags.find');
  return (
    <>
      {(creates || tags.length >= FINDABLE_FROM) && (
        <SearchField
          label={label}
          placeholder={label}
          value={typed}
          onChangeText={type}
          invalid={Boolean(refusal)}
          autoCapitalize="sentences"
        />
      )}
      {refusal && <ErrorText>{refusalMessage(refusal)}</ErrorText>}
      {!creates && found.length === 0 && (
        <Text variant="detail" ink="second">
          {t(text ? 'tags.noMatch' : 'tags.noneYet')}
        </Text>
      )}
      <ChipRow role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={t('tags.section')}>
        {found.map(({ name }) => (
          <Chip
            key={name}
            role={role}
            label={name}
            selected={picked.includes(name)}
            disabled={picked.length >= MAX_BULK_TAGS && !picked.includes(name)}
            onPress={pick(name)}
          />
        ))}
        {isNew && !refusal && (
          <Chip
            icon="add"
            label={t('tags.create', { name: text })}
            disabled={picked.length >= MAX_BULK_TAGS}
            onPress={pick(text)}
          />
        )}
      </ChipRow>
    </>
  );
}

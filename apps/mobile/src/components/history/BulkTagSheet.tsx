import { MAX_BULK_TAGS } from '@bank/contract/bulk-tags';
import { foldForSearch } from '@bank/contract/search';
import { checkTagName, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastingMessage, refusalMessage } from '../../core/i18n/messages';
import type { TagEdit } from '../../features/history/application/useBulkTagging';
import { toggled } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { ErrorNotice, OfflineNotice } from '../feedback/Notice';
import { FieldFrame } from '../inputs/FieldFrame';
import { TextBox } from '../inputs/TextBox';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { ChipRow } from '../kit/ChipRow';
import { Sheet } from '../overlays/Sheet';

export type BulkMode = 'add' | 'remove';

interface Props {
  mode: BulkMode;
  /** How many rows are selected, in words. */
  scope: string;
  onApply: (edit: TagEdit) => Promise<void>;
  onClose: () => void;
}

function TagChoice({ mode, onApply }: Props) {
  const { t } = useTranslation();
  const tags = useTags().items ?? [];
  const [typed, setTyped] = useState('');
  const [picked, setPicked] = useState<string[]>([]);
  const { mutate, isPending, error } = useMutation({ mutationFn: onApply });

  const adding = mode === 'add';
  const text = tidy(typed);
  const existing = tagNamed(tags, text)?.name;
  const refusal = adding && text ? checkTagName(text) : undefined;
  const newName = adding && text && !existing && !refusal ? text : undefined;
  // A name that was typed in full counts without being picked too.
  const names = [...new Set([...picked, existing ?? newName ?? []].flat())];
  const found = tags
    .map(({ name }) => name)
    .filter((name) => foldForSearch(name).includes(foldForSearch(text)));
  const offered = [...new Set([...found, ...picked])];
  const pick = (name: string) => {
    setPicked(toggled(picked, name));
    setTyped('');
  };
  const edit = adding ? { add: names } : { remove: names.flatMap((name) => tagNamed(tags, name)?.id ?? []) };
  const label = t(adding ? 'history.bulk.name' : 'history.bulk.find');
  return (
    <>
      <FieldFrame
        label={label}
        hint={!adding && found.length === 0 ? t('history.bulk.noneFound') : undefined}
        error={refusal && refusalMessage(refusal)}
      >
        <TextBox
          label={label}
          value={typed}
          onChangeText={setTyped}
          invalid={Boolean(refusal)}
          autoCorrect={false}
        />
      </FieldFrame>
      <ChipRow>
        {offered.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            selected={picked.includes(name)}
            disabled={picked.length >= MAX_BULK_TAGS && !picked.includes(name)}
            onPress={() => pick(name)}
          />
        ))}
        {newName !== undefined && !picked.includes(newName) && (
          <Chip
            icon="add"
            label={t('history.bulk.create', { name: newName })}
            onPress={() => pick(newName)}
          />
        )}
      </ChipRow>
      <ErrorNotice message={lastingMessage(error)} />
      <OfflineNotice />
      <Button
        label={t(adding ? 'history.bulk.confirmAdd' : 'history.bulk.confirmRemove')}
        disabled={names.length === 0 || Boolean(refusal)}
        busy={isPending}
        needsConnection
        onPress={() => mutate(edit)}
      />
    </>
  );
}

export function BulkTagSheet(props: Props) {
  const { t } = useTranslation();
  const { mode, scope, onClose } = props;
  return (
    <Sheet
      title={t(`history.bulk.${mode}`)}
      hint={t(`history.bulk.${mode}Hint`, { scope })}
      onClose={onClose}
    >
      <TagChoice {...props} />
    </Sheet>
  );
}

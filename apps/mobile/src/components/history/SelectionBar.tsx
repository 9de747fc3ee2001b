import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulkTagging } from '../../features/history/application/useBulkTagging';
import { NONE_SELECTED, selectedCount, type Selection } from '../../features/history/domain/selection';
import { Button } from '../kit/Button';
import { ActionBar } from './ActionBar';
import { BulkTagSheet, type BulkMode } from './BulkTagSheet';
import { ButtonPair } from './ButtonPair';

interface Props {
  bulk: BulkTagging;
  selection: Selection;
  /** How many rows pass the filter, once that is known. */
  matches: number | undefined;
}

export function SelectionBar({ bulk, selection, matches }: Props) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<BulkMode>();
  const count = selectedCount(selection, matches);
  const status = count === undefined ? t('history.bulk.allSelected') : t('history.bulk.selected', { count });
  const opens = (next: BulkMode) => ({
    compact: true,
    needsConnection: true,
    disabled: count === 0,
    label: t(`history.bulk.${next}`),
    onPress: () => setMode(next),
  });
  return (
    <ActionBar
      status={status}
      closeLabel={t('history.bulk.stop')}
      onClose={() => bulk.select(undefined)}
      action={
        <Button
          compact
          variant="link"
          label={t(selection.all ? 'history.bulk.selectNone' : 'history.bulk.selectAll')}
          onPress={() => bulk.select({ ...NONE_SELECTED, all: !selection.all })}
        />
      }
    >
      <ButtonPair>
        <Button variant="secondary" {...opens('remove')} />
        <Button icon="pricetag-outline" {...opens('add')} />
      </ButtonPair>
      {mode && (
        <BulkTagSheet mode={mode} scope={status} onApply={bulk.apply} onClose={() => setMode(undefined)} />
      )}
    </ActionBar>
  );
}

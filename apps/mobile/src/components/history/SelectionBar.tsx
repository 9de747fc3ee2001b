import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulkTagging } from '../../features/history/application/useBulkTagging';
import { Button } from '../kit/Button';
import { ActionBar } from './ActionBar';
import { BulkTagSheet, type BulkMode } from './BulkTagSheet';
import { ButtonPair } from './ButtonPair';

export function SelectionBar({ bulk }: { bulk: BulkTagging }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<BulkMode>();
  const { count } = bulk;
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
          label={t(bulk.hasAll ? 'history.bulk.selectNone' : 'history.bulk.selectAll')}
          onPress={bulk.toggleAll}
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

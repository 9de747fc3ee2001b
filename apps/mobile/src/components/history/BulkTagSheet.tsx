import { tagNamed } from '@bank/contract/tags';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastingMessage } from '../../core/i18n/messages';
import type { TagEdit } from '../../features/history/application/useBulkTagging';
import { toggled } from '../../features/history/domain/choices';
import { useTags } from '../../features/tags/application/tags';
import { ErrorNotice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { Sheet, SheetBody } from '../overlays/Sheet';
import { TagPicker } from '../tags/TagPicker';

export type BulkMode = 'add' | 'remove';

interface Props {
  mode: BulkMode;
  /** How many rows are selected, in words. */
  scope: string;
  onApply: (edit: TagEdit) => Promise<void>;
  onClose: () => void;
}

function TagChoice({ mode, scope, onApply }: Props) {
  const { t } = useTranslation();
  const tags = useTags().items ?? [];
  const [picked, setPicked] = useState<string[]>([]);
  const [spelledOut, setSpelledOut] = useState<string>();
  const { mutate, isPending, error } = useMutation({ mutationFn: onApply });

  const adding = mode === 'add';
  // An existing tag that was typed in full counts without being picked too.
  const names = [...new Set([...picked, spelledOut ?? []].flat())];
  const edit = adding ? { add: names } : { remove: names.flatMap((name) => tagNamed(tags, name)?.id ?? []) };
  const footer = (
    <>
      <ErrorNotice message={lastingMessage(error)} />
      <OfflineNotice />
      <Button
        label={t(adding ? 'history.bulk.confirmAdd' : 'history.bulk.confirmRemove')}
        disabled={names.length === 0}
        busy={isPending}
        needsConnection
        onPress={() => mutate(edit)}
      />
    </>
  );
  return (
    <SheetBody hint={t(`history.bulk.${mode}Hint`, { scope })} footer={footer}>
      <TagPicker
        role="checkbox"
        creates={adding}
        picked={picked}
        onPick={(name) => setPicked(toggled(picked, name))}
        onSpelledOut={setSpelledOut}
      />
    </SheetBody>
  );
}

export function BulkTagSheet(props: Props) {
  const { t } = useTranslation();
  return (
    <Sheet scrolls={false} title={t(`history.bulk.${props.mode}`)} onClose={props.onClose}>
      <TagChoice {...props} />
    </Sheet>
  );
}

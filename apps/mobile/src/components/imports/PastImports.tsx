import type { UndoEffect } from '@bank/contract/wire/imports';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../core/i18n/dates';
import { lastingMessage } from '../../core/i18n/messages';
import { readUndoEffect, undoImport, usePastImports } from '../../features/imports/application/imports';
import { ErrorNotice } from '../feedback/Notice';
import { NotLoaded } from '../feedback/NotLoaded';
import { toast } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Row } from '../kit/Row';
import { RowGroup } from '../kit/RowGroup';
import { Dialog } from '../overlays/Dialog';
import { fileNameInWords, periodInWords } from './ImportSummary';

function UndoDialog({
  id,
  removes,
  withUserWork,
  onClose,
}: UndoEffect & { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const sentences = [
    t('imports.undoRemoves', { count: removes }),
    withUserWork > 0 && t('imports.undoLoses', { count: withUserWork }),
    t('imports.undoRestores'),
  ];
  return (
    <Dialog
      destructive
      needsConnection
      icon="arrow-undo-outline"
      title={t('imports.undoTitle')}
      body={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('imports.undoConfirm')}
      onConfirm={() => undoImport(id).then(() => toast({ title: t('imports.undone') }))}
      onClose={onClose}
    />
  );
}

export function PastImports({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { items, showOlder, ...list } = usePastImports(accountId);
  // Counted when asked, since tags and notes may have come from another phone.
  const asking = useMutation({ mutationFn: readUndoEffect, onError: () => void list.refresh() });
  if (!items) return <NotLoaded {...list} />;
  return (
    <>
      <ErrorNotice message={lastingMessage(asking.error)} />
      <RowGroup caption={t('imports.past')}>
        {items.map((item) => {
          const name = fileNameInWords(item.fileName);
          const added = t('imports.pastDetail', { count: item.added, time: formatInstant(item.createdAt) });
          return (
            <Row
              key={item.id}
              title={periodInWords(item) ?? name}
              detail={item.from ? `${added}\n${name}` : added}
              trailing={
                <Button
                  compact
                  variant="secondary"
                  label={t('common.undo')}
                  aria-label={t('imports.undoNamed', { name })}
                  busy={asking.isPending && asking.variables === item.id}
                  needsConnection
                  onPress={() => asking.mutate(item.id)}
                />
              }
            />
          );
        })}
        {items.length === 0 && <Row title={t('imports.noneYet')} />}
      </RowGroup>
      {showOlder && <Button variant="link" label={t('imports.showOlder')} onPress={showOlder} />}
      {asking.data && <UndoDialog {...asking.data} onClose={asking.reset} />}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BulkTagging, LastChange } from '../../features/history/application/useBulkTagging';
import { toastError } from '../feedback/toast';
import { Button } from '../kit/Button';
import { ActionBar } from './ActionBar';

/** Says what the last bulk change did. It stays until dismissed, so there is time to check the rows. */
export function UndoBar({ bulk, last }: { bulk: BulkTagging; last: LastChange }) {
  const { changed, kind, undone, repeated } = last;
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: bulk.reverse, onError: toastError });
  const unchanged = t('history.bulk.unchanged');
  const done = t(`history.bulk.${undone ? 'undone' : kind}`, { count: changed });
  const status = repeated ? t('history.bulk.unchangedSince', { done }) : done;
  return (
    <ActionBar
      status={changed === 0 ? unchanged : status}
      closeLabel={t('history.bulk.dismiss')}
      onClose={bulk.dismiss}
      action={
        changed > 0 && (
          <Button
            compact
            variant="link"
            label={t(undone ? 'history.bulk.redo' : 'common.undo')}
            busy={isPending}
            needsConnection
            onPress={() => mutate()}
          />
        )
      }
    />
  );
}

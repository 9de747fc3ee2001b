import { useTranslation } from 'react-i18next';
import { dropDraft, restoreDrafts, useDrafts } from '../../features/drafts/application/drafts';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';

/** Says why the note cannot be edited, while a draft of it lies on the phone unread. */
export function UnreadableNote({ id }: { id: string }) {
  const { t } = useTranslation();
  const found = useDrafts(({ unread }) => unread !== undefined);
  return (
    <Notice tone="warning" title={t('notes.unreadableTitle')} detail={t('notes.unreadableBody')}>
      <Button compact variant="secondary" label={t('common.retry')} onPress={() => void restoreDrafts()} />
      {found && (
        <Button
          compact
          variant="destructive"
          label={t('common.discard')}
          onPress={() => void dropDraft({ id, type: 'note' })}
        />
      )}
    </Notice>
  );
}

import { useTranslation } from 'react-i18next';
import { dropDraft } from '../../features/drafts/application/drafts';
import type { PhotoDraft } from '../../features/drafts/domain/draft';
import { Dialog } from '../overlays/Dialog';

export function RemoveDraftDialog({ draft, onClose }: { draft: PhotoDraft; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      icon="trash-outline"
      title={t('photos.removeTitle')}
      body={t('photos.removeBody')}
      confirmLabel={t('photos.remove')}
      onConfirm={() => dropDraft(draft)}
      onClose={onClose}
    />
  );
}

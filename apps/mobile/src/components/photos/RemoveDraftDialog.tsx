import { useTranslation } from 'react-i18next';
import type { PhotoDraft } from '../../features/drafts/domain/draft';
import { discardDraft } from '../../features/photos/application/removals';
import { Dialog } from '../overlays/Dialog';

export function RemoveDraftDialog({ draft, onClose }: { draft: PhotoDraft; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      icon="trash-outline"
      title={t('photos.removeTitle')}
      body={t(draft.untried ? 'photos.removeBody' : 'photos.removeTriedBody')}
      confirmLabel={t('photos.remove')}
      onConfirm={() => discardDraft(draft)}
      onClose={onClose}
    />
  );
}

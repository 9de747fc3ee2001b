import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../features/drafts/application/drafts';
import type { PhotoDraft } from '../../features/drafts/domain/draft';
import type { ShownPhoto } from '../../features/photos/application/shown-photo';
import { sendPhoto } from '../../features/photos/application/uploads';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { RemoveDraftDialog } from './RemoveDraftDialog';

function FailedUpload({ draft, number }: { draft: PhotoDraft; number: number }) {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState(false);
  const retrying = useDrafts(({ activities }) => activities[draft.id] !== undefined);
  if (retrying) return null;
  return (
    <Notice tone="error" title={t('photos.notSent', { number })} detail={draft.failure}>
      {!draft.unfit && (
        <Button
          compact
          needsConnection={draft.converted}
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void sendPhoto(draft.id)}
        />
      )}
      <Button compact variant="secondary" label={t('photos.remove')} onPress={() => setRemoving(true)} />
      {removing && <RemoveDraftDialog draft={draft} onClose={() => setRemoving(false)} />}
    </Notice>
  );
}

export const FailedUploads = ({ photos }: { photos: ShownPhoto[] }) =>
  photos.map(
    ({ id, draft }, index) =>
      draft?.failure !== undefined && <FailedUpload key={id} draft={draft} number={index + 1} />,
  );

import type { AttachmentKind } from '@bank/contract/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../core/api/connectivity';
import { openAppSettings } from '../../core/device/app-settings';
import { useDrafts } from '../../features/drafts/application/drafts';
import { deletePhoto, markAttachment } from '../../features/photos/application/attachments';
import { savePhotoToLibrary, sharePhoto } from '../../features/photos/application/exporting';
import { usePhotoFile } from '../../features/photos/application/photo-files';
import { hasPicture, isPdfPhoto, type ShownPhoto } from '../../features/photos/application/shown-photo';
import { space } from '../../theme/tokens';
import { toast, toastError } from '../feedback/toast';
import { Button } from '../kit/Button';
import { Pill } from '../kit/Pill';
import { Text } from '../kit/Text';
import { Dialog } from '../overlays/Dialog';
import { KindChoice } from './KindChoice';
import { OpenPdfButton } from './OpenPdfButton';
import { RemoveDraftDialog } from './RemoveDraftDialog';

/** What can be done with the photo that the viewer shows. */
export function PhotoActions({ photo }: { photo: ShownPhoto }) {
  const { t } = useTranslation();
  const { id, transactionId, kind, draft } = photo;
  const online = useOnline();
  const file = usePhotoFile(photo, 'full', hasPicture(photo));
  const uploading = useDrafts(({ activities }) => activities[id] !== undefined);
  const [chosenKind, setChosenKind] = useState<AttachmentKind>();
  const [asking, setAsking] = useState(false);

  const mark = (chosen: AttachmentKind) => {
    if (transactionId === null || chosenKind !== undefined || chosen === kind) return;
    setChosenKind(chosen);
    void markAttachment(transactionId, id, chosen)
      .catch(toastError)
      .finally(() => setChosenKind(undefined));
  };
  const save = async () => {
    const outcome = await savePhotoToLibrary(photo);
    const action = openAppSettings && { label: t('common.openSettings'), onPress: openAppSettings };
    if (outcome === 'saved') toast({ title: t('photos.savedToLibrary') });
    if (outcome === 'denied') toast({ title: t('photos.libraryDenied'), failed: true, action });
  };
  const remove = async () => {
    await deletePhoto(photo);
    toast({ title: t('photos.deleted') });
  };

  const exportButton = {
    compact: true,
    variant: 'secondary',
    disabled: file.uri === undefined,
    style: styles.button,
  } as const;
  return (
    <View style={styles.panel}>
      {online && !draft ? (
        transactionId !== null && <KindChoice value={chosenKind ?? kind} onChange={mark} />
      ) : (
        <View style={styles.marks}>
          <Pill label={t(`photos.kinds.${kind}`)} />
          <Pill tone="warning" label={t(draft ? 'drafts.notSent' : 'common.offline')} />
        </View>
      )}
      {file.uri === undefined && file.standIn !== undefined && (
        <Text variant="detail" ink="second" centered>
          {t('photos.previewOnly')}
        </Text>
      )}
      <View style={styles.buttons}>
        {isPdfPhoto(photo) ? (
          <OpenPdfButton photo={photo} style={styles.button} />
        ) : file.failed ? (
          <Button
            compact
            icon="refresh"
            label={t('common.retry')}
            onPress={file.retry}
            style={styles.button}
          />
        ) : (
          <>
            <Button
              {...exportButton}
              icon="share-outline"
              label={t('common.share')}
              onPress={() => void sharePhoto(photo).catch(toastError)}
            />
            <Button
              {...exportButton}
              icon="download-outline"
              label={t('photos.saveToLibrary')}
              onPress={() => void save().catch(toastError)}
            />
          </>
        )}
        <Button
          compact
          variant="destructive"
          icon="trash-outline"
          label={t(draft ? 'photos.remove' : 'common.delete')}
          needsConnection={!draft}
          disabled={uploading}
          onPress={() => setAsking(true)}
          style={styles.button}
        />
      </View>
      {asking && draft && <RemoveDraftDialog draft={draft} onClose={() => setAsking(false)} />}
      {asking && !draft && (
        <Dialog
          destructive
          needsConnection
          icon="trash-outline"
          title={t('photos.deleteTitle')}
          body={t('photos.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.gutter, gap: space.m },
  marks: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, maxWidth: '100%' },
});

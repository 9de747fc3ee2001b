import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { holdInUse } from '../../core/in-use';
import { fileNameOf } from '../../features/photos/application/exporting';
import { usePdfFile } from '../../features/photos/application/photo-files';
import type { ShownPhoto } from '../../features/photos/application/shown-photo';
import { NotLoaded } from '../feedback/NotLoaded';
import { Button } from '../kit/Button';
import { Overlay } from '../overlays/Overlay';
import { DocumentActions } from '../statements/DocumentActions';
import { PdfPane } from '../statements/PdfPane';
import { FullScreen } from './FullScreen';

function PdfViewer({ photo, onClose }: { photo: ShownPhoto; onClose: () => void }) {
  const title = useTranslation().t('photos.pdf');
  const { bytes, ...loading } = usePdfFile(photo);
  useEffect(() => holdInUse(), []);
  const document = bytes && { name: fileNameOf(photo, 'pdf'), type: 'application/pdf', bytes };
  return (
    <FullScreen label={title} title={title} onClose={onClose}>
      {document ? (
        <>
          <PdfPane document={document} title={title} words="photos.document" />
          <DocumentActions document={document} words="photos.document" />
        </>
      ) : (
        <NotLoaded {...loading} />
      )}
    </FullScreen>
  );
}

/** Opens every page of a PDF, with Share and Save. */
export function OpenPdfButton({ photo, style }: { photo: ShownPhoto; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const count = photo.pageCount ?? 1;
  return (
    <>
      <Button
        compact
        icon="document-text-outline"
        label={count > 1 ? t('photos.openPages', { count }) : t('photos.openPdf')}
        needsConnection={!photo.draft}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && (
        <Overlay onClose={() => setOpen(false)}>
          <PdfViewer photo={photo} onClose={() => setOpen(false)} />
        </Overlay>
      )}
    </>
  );
}

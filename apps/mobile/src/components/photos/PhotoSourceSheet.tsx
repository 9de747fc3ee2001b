import type { AttachmentKind } from '@bank/contract/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subject } from '../../features/drafts/domain/draft';
import { pickPhotos, type PhotoSource } from '../../features/photos/application/picking';
import { radius, space } from '../../theme/tokens';
import { ErrorNotice, Notice } from '../feedback/Notice';
import { SettingsButton } from '../feedback/SettingsButton';
import { useSurface } from '../kit/Card';
import { IconTile } from '../kit/IconTile';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { Sheet } from '../overlays/Sheet';
import { KindChoice } from './KindChoice';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', tone: 'accent' },
  { source: 'library', icon: 'images-outline', tone: 'info' },
] as const;

interface Props {
  subject: Subject;
  /** How many more photos the transaction can take. */
  room: number;
  onClose: () => void;
}

export function PhotoSourceSheet({ subject, room, onClose }: Props) {
  const { t } = useTranslation();
  const surface = useSurface();
  const [kind, setKind] = useState<AttachmentKind>('receipt');
  const [state, setState] = useState<'picking' | 'denied' | 'failed'>();
  const pick = async (source: PhotoSource) => {
    setState('picking');
    const outcome = await pickPhotos(source, { subject, kind, room }).catch(() => 'failed' as const);
    if (outcome === 'closed') onClose();
    else setState(outcome);
  };
  return (
    <Sheet title={t('photos.sourceTitle')} hint={t('photos.sourceHint')} onClose={onClose}>
      <KindChoice value={kind} onChange={setKind} />
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon, tone }) => (
          <Tappable
            key={source}
            disabled={state === 'picking'}
            onPress={() => void pick(source)}
            style={[styles.source, surface]}
          >
            <IconTile name={icon} tone={tone} size={48} />
            <Text variant="row">{t(`photos.${source}`)}</Text>
            <Text variant="caption" ink="second" centered>
              {source === 'camera' ? t('photos.cameraHint') : t('photos.libraryHint', { count: room })}
            </Text>
          </Tappable>
        ))}
      </View>
      {state === 'denied' && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t('photos.cameraDenied')}
          detail={t('photos.cameraDeniedBody')}
        >
          <SettingsButton />
        </Notice>
      )}
      {state === 'failed' && <ErrorNotice message={t('photos.pickFailed')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: space.m },
  source: { flex: 1, borderRadius: radius.block, padding: space.gutter, alignItems: 'center', gap: 6 },
});

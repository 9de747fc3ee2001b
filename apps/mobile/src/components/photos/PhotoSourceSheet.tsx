import type { AttachmentKind } from '@bank/contract/attachments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subject } from '../../features/drafts/domain/draft';
import { pickPhotos, type PhotoSource } from '../../features/photos/application/picking';
import { radius, space } from '../../theme/tokens';
import { useTextWidth } from '../../theme/useTextWidth';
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
  { source: 'pdf', icon: 'document-text-outline', tone: 'success' },
] as const;

const SOURCE_WIDTH = 84;

interface Props {
  /** None for receipts whose charges the bank is to find. */
  subject?: Subject;
  /** How many more photos it can take. */
  room: number;
  onClose: () => void;
}

export function PhotoSourceSheet({ subject, room, onClose }: Props) {
  const { t } = useTranslation();
  const surface = useSurface();
  const flexBasis = useTextWidth(SOURCE_WIDTH);
  const [kind, setKind] = useState<AttachmentKind>('receipt');
  const [state, setState] = useState<'picking' | 'denied' | 'failed'>();
  const pick = async (source: PhotoSource) => {
    setState('picking');
    const outcome = await pickPhotos(source, { subject, kind, room }).catch(() => 'failed' as const);
    if (outcome === 'closed') onClose();
    else setState(outcome);
  };
  const words = subject ? 'photos' : 'receipts';
  return (
    <Sheet title={t(`${words}.sourceTitle`)} hint={t(`${words}.sourceHint`)} onClose={onClose}>
      {subject && <KindChoice value={kind} onChange={setKind} />}
      <View style={styles.sources}>
        {SOURCES.map(({ source, icon, tone }) => (
          <Tappable
            key={source}
            disabled={state === 'picking'}
            onPress={() => void pick(source)}
            style={[styles.source, surface, { flexBasis }]}
          >
            <IconTile name={icon} tone={tone} size={48} />
            <Text variant="row">{t(`photos.${source}`)}</Text>
            <Text variant="caption" ink="second" centered>
              {t(`photos.${source}Hint`, { count: room })}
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
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  source: {
    flexGrow: 1,
    borderRadius: radius.block,
    paddingVertical: space.gutter,
    paddingHorizontal: space.s,
    alignItems: 'center',
    gap: 6,
  },
});

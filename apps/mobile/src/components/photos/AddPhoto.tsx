import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { tile } from './tile-style';

/** After a transaction's photos. */
export function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { accent, tones } = useColors();
  return (
    <Tappable aria-label={t('photos.add')} onPress={onPress} style={tile.column}>
      <View style={[tile.square, styles.dashed, { borderColor: accent, backgroundColor: tones.accent.tint }]}>
        <Icon name="camera-outline" size={26} ink="accent" />
      </View>
      <Text variant="tiny" ink="accent">
        {t('photos.add')}
      </Text>
    </Tappable>
  );
}

/** In place of them. Most transactions have none, so it leaves the room to the tags and the note. */
export function AddPhotoLine({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.line, styles.dashed, { borderColor: useColors().fieldOutline }]}>
      <Row
        icon="camera-outline"
        title={t('photos.add')}
        aria-label={t('photos.add')}
        mark={<Icon name="add" ink="accent" />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dashed: { borderStyle: 'dashed' },
  line: { borderWidth: 1, borderRadius: radius.field },
});

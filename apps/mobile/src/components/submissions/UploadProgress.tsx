import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Text } from '../kit/Text';

export function UploadProgress({ share }: { share: number }) {
  const { t } = useTranslation();
  const { accent, skeleton } = useColors();
  const percent = Math.min(100, Math.round(share * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('movements.sending.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.block}
    >
      <View style={[styles.bar, { backgroundColor: skeleton }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]} />
      </View>
      <Text variant="detail" ink="second" centered>
        {t('movements.sending.uploaded', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.s }, bar: { height: 8, borderRadius: radius.pill } });

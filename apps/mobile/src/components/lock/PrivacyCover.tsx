import { BlurView } from 'expo-blur';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appInfo } from '../../core/config/app-info';
import { shieldScreen } from '../../core/device/screen-shield';
import { reportError } from '../../core/monitoring/reporter';
import { useLock } from '../../features/lock/application/lock';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';

/** What the app switcher shows. The fill is opaque, since Android does not blur and a blur can leave figures legible. */
export function PrivacyCover() {
  const { t } = useTranslation();
  const { page } = useColors();
  // The lock's own screens hide everything already, and should stay in view behind a biometric prompt.
  const covered = useLock(
    ({ presence, inDoubt, phase }) =>
      (presence !== 'active' || inDoubt) && phase !== 'locked' && phase !== 'offer',
  );
  useEffect(() => void shieldScreen().catch(reportError), []);
  if (!covered) return null;
  return (
    <View testID="privacy-cover" accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <BlurView intensity={100} style={StyleSheet.absoluteFill} />
      <View style={[styles.fill, { backgroundColor: page }]}>
        <IconTile name="lock-closed-outline" size={70} />
        <Text variant="heading" centered>
          {appInfo.bankName}
        </Text>
        <Text ink="second" centered>
          {t('lock.covered')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.s, padding: space.section },
});

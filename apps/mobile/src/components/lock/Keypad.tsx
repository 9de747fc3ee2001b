import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { haptics } from '../../core/device/haptics';
import { radius, shadow, space } from '../../theme/tokens';
import { useSurface } from '../kit/Card';
import { useFreshTap } from '../kit/double-taps';
import { Icon, type IconName } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface Props {
  onDigit: (digit: string) => void;
  onErase: () => void;
  /** Takes the free place left of the zero. */
  extraKey?: IconKey;
  compact: boolean;
}

export function Keypad({ onDigit, onErase, extraKey, compact }: Props) {
  const { t } = useTranslation();
  const surface = useSurface();
  const size = [styles.key, { height: compact ? 48 : 68 }];
  // A stray digit would cost one of the five tries.
  const freshTap = useFreshTap();
  const felt = (action: () => void) =>
    freshTap(() => {
      haptics.tap();
      action();
    });
  const digitKey = (digit: string) => (
    <Tappable
      key={digit}
      aria-label={digit}
      onPress={felt(() => onDigit(digit))}
      style={[size, surface, shadow.row]}
    >
      <Text variant="figure">{digit}</Text>
    </Tappable>
  );
  const iconKey = ({ icon, label, onPress }: IconKey, ink: 'accent' | 'second') => (
    <Tappable aria-label={label} onPress={felt(onPress)} style={size}>
      <Icon name={icon} size={30} ink={ink} />
    </Tappable>
  );
  const gap = compact ? space.s : space.m;
  return (
    <View style={[styles.pad, { gap }]}>
      {['123', '456', '789'].map((row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        {extraKey ? iconKey(extraKey, 'accent') : <View style={size} />}
        {digitKey('0')}
        {iconKey({ icon: 'backspace-outline', label: t('lock.erase'), onPress: onErase }, 'second')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 312, alignSelf: 'center' },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.block,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

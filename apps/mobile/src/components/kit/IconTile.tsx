import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An outline icon in a tinted rounded square. */
export function IconTile({ name, tone = 'accent', size = 36, round }: Props) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.29), backgroundColor },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.53)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

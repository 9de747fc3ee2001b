import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import type { Ink } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  ink?: Ink;
  bare?: boolean;
}

export function IconButton({ icon, label, ink, bare, style, ...rest }: Props) {
  const { card, outline } = useColors();
  const outlined = { borderWidth: 1, borderColor: outline, backgroundColor: card };
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, !bare && outlined, style]}>
      <Icon name={icon} ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { TagLabel } from '@bank/contract/wire/transactions';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../kit/Icon';
import { Tappable, type TappableProps } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { tagTone } from './tag-looks';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  tag: Pick<TagLabel, 'name' | 'color'>;
  /** Says what a press does. */
  icon?: IconName;
  /** For a tag that is on offer, not applied. */
  hollow?: boolean;
  /** For the tag that a search matched. */
  marked?: boolean;
  /** A control always is. */
  large?: boolean;
}

/** A small label, or with `onPress` a control of full size. */
export function TagChip({ tag, icon, hollow, marked, large: shownLarge, ...control }: Props) {
  const { tones, outline } = useColors();
  const tone = tagTone(tag.color);
  const { text, tint } = tones[tone];
  const large = shownLarge ?? Boolean(control.onPress);
  const surface = hollow
    ? { borderColor: outline }
    : { backgroundColor: tint, borderColor: marked ? text : tint };
  const chip = (
    <View style={[styles.chip, large && styles.large, surface]}>
      <Text
        variant={large ? 'label' : 'tiny'}
        ink={tone}
        numberOfLines={large ? undefined : 1}
        style={styles.name}
      >
        {tag.name}
      </Text>
      {icon && <Icon name={icon} size={large ? 15 : 12} ink={tone} />}
    </View>
  );
  if (!control.onPress) return chip;
  return (
    <Tappable {...control} style={styles.target}>
      {chip}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    paddingVertical: 4,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    maxWidth: '100%',
    borderRadius: 6,
    borderWidth: 1,
    paddingHorizontal: 7,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  large: { borderRadius: 10, paddingHorizontal: 11, paddingVertical: 8 },
  name: { flexShrink: 1, minWidth: 0, userSelect: 'none' },
});

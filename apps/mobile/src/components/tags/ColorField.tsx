import { TAG_COLORS } from '@bank/contract/tags';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagValues } from '../../features/tags/application/useTagForm';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { FieldFrame } from '../inputs/FieldFrame';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { tagTone } from './tag-looks';

/** Swatches, each with its name for those who cannot tell them apart. */
export function ColorField({ control }: { control: Control<TagValues> }) {
  const { t } = useTranslation();
  const { tones, card } = useColors();
  const { field } = useController({ control, name: 'color' });
  return (
    <FieldFrame label={t('tags.color')}>
      <View role="radiogroup" aria-label={t('tags.color')} style={styles.swatches}>
        {TAG_COLORS.map((color) => {
          const chosen = color === field.value;
          const ink = tones[tagTone(color)].text;
          return (
            <Tappable
              key={color}
              role="radio"
              aria-checked={chosen}
              onPress={() => field.onChange(color)}
              style={styles.choice}
            >
              <View style={[styles.ring, { borderColor: chosen ? ink : card }]}>
                <View style={[styles.swatch, { backgroundColor: ink }]}>
                  {chosen && <Icon name="checkmark" color={card} />}
                </View>
              </View>
              <Text variant="caption" ink={chosen ? 'main' : 'second'}>
                {t(`tags.colors.${color}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m },
  choice: { minWidth: '25%', alignItems: 'center', gap: 2 },
  ring: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 3, borderWidth: 2, borderRadius: radius.pill },
  swatch: { flex: 1, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});

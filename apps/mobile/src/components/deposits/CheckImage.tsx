import type { CheckSide } from '@bank/contract/deposits';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export function CheckImage({ side, uri }: { side: CheckSide; uri: string }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, { backgroundColor: useColors().skeleton }]}>
      <Image
        accessible
        accessibilityLabel={t(`deposits.sides.${side}`)}
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, borderRadius: radius.block, overflow: 'hidden' },
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSurface } from '../kit/Card';

export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation();
  const surface = useSurface();
  const fill = { backgroundColor: useColors().skeleton };
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 620 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulse]}>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, surface]}>
          <View style={[styles.icon, fill]} />
          <View style={styles.bars}>
            <View style={[styles.bar, fill, { width: '62%', height: 14 }]} />
            <View style={[styles.bar, fill, { width: '42%', height: 12 }]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: {
    borderRadius: radius.field,
    padding: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  icon: { width: 36, height: 36, borderRadius: 10 },
  bars: { flex: 1, gap: space.s },
  bar: { borderRadius: radius.pill },
});

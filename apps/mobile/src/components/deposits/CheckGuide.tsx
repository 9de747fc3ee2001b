import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

const CHECK_SHAPE = 2.2;
const STROKE = 4;

const CORNERS = [
  { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE, borderTopLeftRadius: radius.button },
  { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE, borderTopRightRadius: radius.button },
  {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE,
    borderLeftWidth: STROKE,
    borderBottomLeftRadius: radius.button,
  },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE,
    borderRightWidth: STROKE,
    borderBottomRightRadius: radius.button,
  },
];

/** The photo keeps the whole finder, so that a corner just outside the guide is not lost. */
export function CheckGuide() {
  const { accent, backdrop } = useColors();
  const shade = <View style={[styles.shade, { backgroundColor: backdrop }]} />;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {shade}
      <View style={styles.middle}>
        {shade}
        <View style={styles.window}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner, { borderColor: accent }]} />
          ))}
        </View>
        {shade}
      </View>
      {shade}
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1 },
  // Raised, since the corners overlap the shade.
  middle: { flexDirection: 'row', zIndex: 1 },
  window: { width: '92%', aspectRatio: CHECK_SHAPE, zIndex: 1 },
  corner: { position: 'absolute', width: 28, height: 28, margin: -STROKE },
});

import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useSurface } from '../kit/Card';
import { Icon } from '../kit/Icon';

/** In the corner of a PDF's thumbnail. */
export function PdfMark() {
  return (
    <View style={[styles.mark, useSurface()]}>
      <Icon name="document-text-outline" size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', right: 2, bottom: 2, padding: space.xs, borderRadius: radius.pill },
});

import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from '../kit/Icon';

interface Props {
  uri: string | undefined;
  failed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A photo cropped to its frame, as decoration: the control around it carries the label. */
export function Picture({ uri, failed, style }: Props) {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: useColors().skeleton }, style]}>
      {uri !== undefined && (
        <Image
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          cachePolicy="none"
          contentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
      {failed && <Icon name="image-outline" size={24} ink="third" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';

interface Props {
  label: string;
  title: string;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a viewer, inside an `Overlay`. */
export function FullScreen({ label, title, actions, onClose, children }: Props) {
  const { t } = useTranslation();
  const frame = { backgroundColor: useColors().page, paddingTop: useSafeAreaInsets().top };
  return (
    <View role="dialog" aria-modal aria-label={label} style={[styles.fill, frame]}>
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <View role="status" style={styles.title}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  title: { flex: 1, marginLeft: space.xs },
});

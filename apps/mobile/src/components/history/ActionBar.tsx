import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { LiveText } from '../feedback/announcements';
import { IconButton } from '../kit/IconButton';
import { useBottomClearance } from '../layout/Screen';

interface Props {
  status: string;
  /** Beside the status. */
  action: ReactNode;
  closeLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Sits under a list, which ends above it. */
export function ActionBar({ status, action, closeLabel, onClose, children }: Props) {
  const { card, outline } = useColors();
  const paddingBottom = space.s + useBottomClearance();
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: outline, paddingBottom }]}>
      <View style={styles.line}>
        <LiveText variant="row" style={styles.status}>
          {status}
        </LiveText>
        {action}
        <IconButton bare icon="close" ink="second" label={closeLabel} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingTop: space.s, paddingHorizontal: space.gutter, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});

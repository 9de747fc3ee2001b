import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';

interface Props {
  title: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
  /** Replaces going back in the stack. Null, on a tab's own screen, shows no back control. */
  onBack?: (() => void) | null;
}

export function Header({ title, actions, onBack }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + space.s;
  return (
    <View style={[styles.header, { paddingTop, borderColor: useColors().outline }]}>
      <View style={styles.side}>
        {onBack !== null && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <Text
        variant="heading"
        role="heading"
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.gutter,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, flexDirection: 'row', gap: space.s },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../kit/IconButton';
import { Text } from '../kit/Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

const SPRING = { damping: 22, stiffness: 260, mass: 1, overshootClamping: true };
const DISMISS_DRAG = 60;

interface Props {
  title: string;
  hint?: string;
  onClose: () => void;
  /** False when the content is a `SheetBody` of its own. */
  scrolls?: boolean;
  children: ReactNode;
}

type BodyProps = Pick<Props, 'hint' | 'children'> & { footer?: ReactNode };

/** Content that scrolls, above a footer that stays in view. */
export function SheetBody({ hint, footer, children }: BodyProps) {
  const paddingBottom = useSafeAreaInsets().bottom + space.l;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {hint !== undefined && (
          <Text variant="detail" ink="second">
            {hint}
          </Text>
        )}
        {children}
      </ScrollView>
      {footer && <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>}
    </>
  );
}

function Panel({ title, hint, onClose, scrolls = true, children }: Props) {
  const { t } = useTranslation();
  const { card, fieldOutline } = useColors();
  const drop = useSharedValue(320);
  useEffect(() => drop.set(withSpring(0, SPRING)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      drop.set(withSpring(0, SPRING));
      if (translationY > DISMISS_DRAG) onClose();
    });
  return (
    <Backdrop title={title} onPress={onClose} style={styles.backdrop}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { backgroundColor: card }, slide]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={[styles.handle, { backgroundColor: fieldOutline }]} />
            <View style={styles.titleRow}>
              <Text variant="title" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton bare icon="close" ink="second" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {scrolls ? <SheetBody hint={hint}>{children}</SheetBody> : children}
      </Animated.View>
    </Backdrop>
  );
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: Props) {
  return (
    <Overlay onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end' },
  panel: {
    maxHeight: '88%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  top: { paddingTop: 10, paddingLeft: space.l, paddingRight: space.s },
  handle: { width: 40, height: 5, borderRadius: radius.pill, alignSelf: 'center', opacity: 0.5 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  title: { flex: 1 },
  content: { paddingHorizontal: space.l, paddingTop: space.xs, gap: space.m },
  footer: { paddingTop: space.s },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, shadow } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useSurface } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';

const ICONS = {
  Home: 'home',
  MoveMoney: 'swap-horizontal',
  Deposit: 'camera',
  Cards: 'card',
  More: 'grid',
} as const;

/** Below this width the longest label needs more than a fifth of the dock. */
const ROOM_FOR_EQUAL_TABS = 370;

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

/** The floating tab bar, with Deposit raised in its center. */
export function Dock({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { page, accent } = useColors();
  const surface = useSurface();
  const { width } = useWindowDimensions();
  if (useKeyboardShown()) return null;
  return (
    <View style={[styles.foot, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      <LinearGradient colors={[`${page}00`, page]} locations={[0, 0.55]} style={styles.fade} />
      <View role="tablist" style={[styles.dock, surface]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const active = index === state.index;
          const ink = active ? 'accent' : 'second';
          const label = t(`common.tabs.${name}`);
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={active}
              onPress={() => navigation.navigate(name, route.params)}
              style={[styles.tab, width >= ROOM_FOR_EQUAL_TABS && styles.equal]}
            >
              {name === 'Deposit' ? (
                <View style={[styles.raised, { backgroundColor: accent, borderColor: page }]}>
                  <Icon name={active ? 'camera' : 'camera-outline'} size={26} ink="onAccent" />
                </View>
              ) : (
                <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={22} ink={ink} />
              )}
              <Text
                variant="tiny"
                ink={ink}
                centered
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 24,
    paddingHorizontal: '4%',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dock: { height: 72, borderRadius: 22, paddingHorizontal: 4, flexDirection: 'row', ...shadow.dock },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 13,
    gap: 4,
  },
  // The raised circle overflows its tab, and would squeeze this to nothing in a browser.
  label: { flexShrink: 0 },
  equal: { flexBasis: 0 },
  raised: {
    width: 60,
    height: 60,
    borderRadius: radius.pill,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    ...shadow.raised,
  },
});

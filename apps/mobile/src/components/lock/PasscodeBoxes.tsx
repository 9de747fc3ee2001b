import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { haptics } from '../../core/device/haptics';
import { PASSCODE_LENGTH } from '../../features/lock/domain/passcode';
import { useAnnouncement } from '../feedback/announcements';
import { CodeBoxes } from '../inputs/CodeBoxes';

interface Props {
  typed: number;
  invalid: boolean;
  /** The boxes shake each time this goes up. Reanimated leaves that out under Reduce Motion. */
  refusals: number;
}

export function PasscodeBoxes({ typed, invalid, refusals }: Props) {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shaken = useRef(refusals);
  useEffect(() => {
    if (refusals <= shaken.current) return;
    shaken.current = refusals;
    haptics.error();
    offset.set(withSequence(...[10, -10, 10, 0].map((to) => withTiming(to, { duration: 50 }))));
  }, [refusals, offset]);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const progress = t('lock.typed', { typed, of: PASSCODE_LENGTH });
  useAnnouncement(typed > 0 && progress);
  return (
    <View role="status">
      <View accessible role="img" aria-label={progress}>
        <Animated.View style={shake}>
          <CodeBoxes secret value={'0'.repeat(typed)} length={PASSCODE_LENGTH} invalid={invalid} />
        </Animated.View>
      </View>
    </View>
  );
}

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { i18n } from '../../core/i18n/i18n';
import { lock, useLock } from '../../features/lock/application/lock';
import type { LockState } from '../../features/lock/domain/lock';
import { MAX_ATTEMPTS } from '../../features/lock/domain/passcode';
import { useUnsentWork } from '../../features/session/application/useUnsentWork';
import { space } from '../../theme/tokens';
import { Notice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import type { IconName } from '../kit/Icon';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';
import { HardwareKeys } from './HardwareKeys';
import { Keypad, type IconKey } from './Keypad';
import { PasscodeBoxes } from './PasscodeBoxes';

const COMPACT_BELOW = 720;

function messageOf({ step, problem, attemptsLeft }: LockState): string | undefined {
  if (problem === 'wrong') return i18n.t('lock.wrong', { count: attemptsLeft });
  if (problem) return i18n.t(`lock.problems.${problem}`);
  // The count outlives a restart, so it shows before anything is typed.
  return step === 'current' && attemptsLeft < MAX_ATTEMPTS
    ? i18n.t('lock.attemptsLeft', { count: attemptsLeft })
    : undefined;
}

/** Says what the last wrong passcode does: a try earlier when it would cost unsent work. */
function useWipeWarning({ step, attemptsLeft }: LockState) {
  const { t } = useTranslation();
  const near = step === 'current' && attemptsLeft <= 2;
  const unsent = useUnsentWork(near).length > 0;
  if (!near || (attemptsLeft > 1 && !unsent)) return undefined;
  return {
    title: t('lock.lastTries', { count: attemptsLeft }),
    detail: unsent ? t('lock.unsentAtStake') : undefined,
  };
}

interface Props {
  icon?: IconName;
  title: string;
  hint: string;
  /** Shows above the pad when there is no warning of the wipe. */
  notice?: ReactNode;
  extraKey?: IconKey;
  /** True while a dialog is over the pad. */
  paused?: boolean;
  /** A link under the pad. While a new passcode is being repeated, Start over takes its place. */
  footer?: ReactNode;
}

/** The boxes and the pad, for whichever passcode the lock is asking for. */
export function PasscodeEntry({ icon, title, hint, notice, extraKey, paused, footer }: Props) {
  const { t } = useTranslation();
  const state = useLock();
  const { step, typed, problem, refusals } = state;
  const { height, fontScale } = useWindowDimensions();
  const compact = height / fontScale < COMPACT_BELOW;
  const message = messageOf(state);
  const warning = useWipeWarning(state);
  const spoken = message ?? title;
  // At once, and again for each refusal in the same words.
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken, refusals]);
  const keys = { onDigit: (digit: string) => void lock.press(digit), onErase: () => lock.erase() };
  const refused = problem !== undefined && typed === 0;
  return (
    <View style={[styles.entry, { gap: compact ? space.s : space.gutter }]}>
      <View style={[styles.top, { gap: compact ? space.s : space.l }]}>
        <View style={styles.words}>
          {icon && !compact && <IconTile name={icon} size={64} />}
          <Text variant="title" role="heading" centered>
            {title}
          </Text>
          {!(compact && (message || notice)) && (
            <Text ink="second" centered>
              {hint}
            </Text>
          )}
        </View>
        <PasscodeBoxes typed={typed} invalid={refused} refusals={refusals} />
        <View role="alert" style={!compact && styles.message}>
          {message !== undefined && (
            <Text variant="row" ink="error" centered>
              {message}
            </Text>
          )}
        </View>
      </View>
      {warning ? <Notice tone="warning" {...warning} /> : notice}
      <Keypad {...keys} extraKey={extraKey} compact={compact} />
      <View style={styles.footer}>
        {step === 'repeat' ? (
          <Button compact variant="link" label={t('lock.startOver')} onPress={() => lock.startOver()} />
        ) : (
          footer
        )}
      </View>
      {!paused && <HardwareKeys key={`${step}-${refusals}`} {...keys} />}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  top: { flexGrow: 1, justifyContent: 'center' },
  words: { alignItems: 'center', gap: space.s },
  // Room for two lines, so that a message does not move the boxes.
  message: { minHeight: 40 },
  footer: { minHeight: 44, alignItems: 'center' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { lastingMessage } from '../../core/i18n/messages';
import { radius, space } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { ErrorNotice, OfflineNotice } from '../feedback/Notice';
import { Button } from '../kit/Button';
import { useFreshTap } from '../kit/double-taps';
import type { IconName } from '../kit/Icon';
import { IconTile } from '../kit/IconTile';
import { Text } from '../kit/Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  needsConnection?: boolean;
  /** The dialog waits for it, shows its failure, and closes on success. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action. It is open for as long as it is mounted. */
export function Dialog({
  icon,
  title,
  body,
  destructive,
  needsConnection,
  onConfirm,
  onClose,
  children,
  ...labels
}: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<{ busy?: boolean; failure?: string }>({});
  const freshTap = useFreshTap();
  const confirm = async () => {
    setState({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setState({ failure: lastingMessage(error) });
    }
  };
  return (
    <Overlay onClose={onClose}>
      <Backdrop title={title} onPress={onClose} style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={[styles.card, { backgroundColor: useColors().card }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.icon}>
              <IconTile name={icon} tone={destructive ? 'error' : 'accent'} size={48} />
            </View>
            <Text variant="heading" role="heading" centered>
              {title}
            </Text>
            {body !== undefined && (
              <Text ink="second" centered>
                {body}
              </Text>
            )}
            {children}
            {needsConnection && <OfflineNotice />}
            <ErrorNotice message={state.failure} />
            <View style={styles.buttons}>
              <Button
                variant="secondary"
                label={labels.cancelLabel ?? t('common.cancel')}
                onPress={onClose}
                style={styles.button}
              />
              <Button
                variant={destructive ? 'destructive' : 'primary'}
                label={labels.confirmLabel}
                busy={state.busy}
                needsConnection={needsConnection}
                onPress={freshTap(() => void confirm())}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </View>
      </Backdrop>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', alignItems: 'center' },
  card: { width: '90%', maxWidth: 360, maxHeight: '90%', borderRadius: radius.card },
  content: { padding: space.section, gap: space.m },
  icon: { alignItems: 'center' },
  buttons: { marginTop: space.s, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, maxWidth: '100%' },
});

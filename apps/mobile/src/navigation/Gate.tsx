import { useEffect, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Inert } from '../components/layout/Inert';
import { OverlayHost } from '../components/overlays/Overlay';
import { captureBack, leaveApp } from '../core/device/back-button';

// Not `display: none`, which loses scroll positions, and on iOS removes the stack's native screens.
// Only the browser build knows `visibility`.
const HIDDEN = { opacity: 0, visibility: 'hidden' };

/** A screen in front of the app, with dialogs of its own. Back leaves the app instead of reaching what is behind. */
export function Barrier({ screen: Front }: { screen: ComponentType }) {
  useEffect(() => captureBack(leaveApp), []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <OverlayHost>
        <Front />
      </OverlayHost>
    </View>
  );
}

interface Props {
  open: boolean;
  /** What shows while it is closed. */
  front: ComponentType | undefined;
  children: ReactNode;
}

/** Mounts its children only once it has opened. Closing again hides them, and they keep their state. */
export function Gate({ open, front, children }: Props) {
  const [mounted, setMounted] = useState(open);
  if (open && !mounted) setMounted(true);
  // The keyboard's suggestions would show what was being typed.
  useLayoutEffect(() => void (open || Keyboard.dismiss()), [open]);
  return (
    <View style={styles.fill}>
      {mounted && (
        <Inert when={!open} style={[styles.fill, !open && HIDDEN]}>
          {children}
        </Inert>
      )}
      {front && <Barrier screen={front} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

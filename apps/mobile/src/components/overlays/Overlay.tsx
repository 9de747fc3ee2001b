import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useBackButton } from '../../core/useBackButton';
import { Inert } from '../layout/Inert';

type Layers = StoreApi<Record<string, ReactNode>>;

const LayersContext = createContext<Layers | undefined>(undefined);

/** Draws the overlays of its children above them, in the same tree. A native modal would float above the lock. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<Layers>(() => createStore(() => ({})));
  const layers = Object.entries(useStore(store));
  return (
    <LayersContext value={store}>
      <View style={styles.fill}>
        <Inert when={layers.length > 0} style={styles.fill}>
          {children}
        </Inert>
        {layers.map(([id, content], index) => (
          <Inert key={id} when={index < layers.length - 1} style={StyleSheet.absoluteFill}>
            {content}
          </Inert>
        ))}
      </View>
    </LayersContext>
  );
}

/** Shows its children over the whole app while it is mounted. They see the host's contexts, not the screen's. */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const store = useContext(LayersContext);
  const screen = useContext(NavigationContext);
  const id = useId();
  const close = useEffectEvent(onClose);
  // The field that had the keyboard is about to be out of reach.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => store?.setState({ [id]: children }), [store, id, children]);
  useLayoutEffect(() => () => store?.setState(({ [id]: _closed, ...others }) => others, true), [store, id]);
  useBackButton(onClose);
  // A tapped notification opens another screen, which this would hide.
  useEffect(() => screen?.addListener('blur', () => close()), [screen]);
  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

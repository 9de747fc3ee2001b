import { Appearance as SystemAppearance } from 'react-native';
import { create } from 'zustand';
import { deviceEntry } from '../core/storage/device-storage';
import { darkColors, lightColors, type Colors } from './colors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const saved = deviceEntry<Appearance>('appearance');

/** Undefined until the saved choice has been read. */
export const useAppearance = create<Appearance | undefined>(() => undefined);

export async function restoreAppearance(): Promise<void> {
  useAppearance.setState((await saved.read().catch(() => undefined)) ?? 'system', true);
}

export function chooseAppearance(appearance: Appearance): Promise<void> {
  useAppearance.setState(appearance, true);
  return saved.write(appearance);
}

let system = SystemAppearance.getColorScheme();

function isDark(): boolean {
  const appearance = useAppearance.getState();
  return appearance === 'dark' || (appearance !== 'light' && system === 'dark');
}

/** One answer for all that is drawn, so that nothing is left in the old theme. */
export const useIsDark = create(isDark);

useAppearance.subscribe(() => useIsDark.setState(isDark(), true));
SystemAppearance.addChangeListener(({ colorScheme }) => {
  system = colorScheme;
  useIsDark.setState(isDark(), true);
});

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

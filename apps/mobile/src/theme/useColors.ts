import { useColorScheme } from 'react-native';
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

export function useIsDark(): boolean {
  const appearance = useAppearance();
  const system = useColorScheme();
  return appearance === 'dark' || (appearance !== 'light' && system === 'dark');
}

export const useColors = (): Colors => (useIsDark() ? darkColors : lightColors);

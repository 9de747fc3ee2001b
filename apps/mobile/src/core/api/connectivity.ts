import { create } from 'zustand';

/** Offline means that the phone has no network, or that the bank did not answer the latest request. */
export const connectivity = create(() => ({ online: true }));

export const useOnline = (): boolean => connectivity((state) => state.online);

export function setOnline(online: boolean): void {
  if (connectivity.getState().online !== online) connectivity.setState({ online });
}

export const onReconnect = (listener: () => void) =>
  connectivity.subscribe(({ online }) => online && listener());

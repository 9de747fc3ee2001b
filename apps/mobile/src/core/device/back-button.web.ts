const listeners: (() => void)[] = [];

document.addEventListener('keyup', ({ key }) => key === 'Escape' && listeners.at(-1)?.());

/** Escape stands in for Android's Back. */
export function captureBack(listener: () => void): () => void {
  listeners.push(listener);
  return () => void listeners.splice(listeners.lastIndexOf(listener), 1);
}

export const leaveApp = (): void => undefined;

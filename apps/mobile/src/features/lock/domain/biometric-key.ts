import type { LockPorts } from './lock';
import type { Scene } from './scene';

/** Turns biometrics on and off, and prompts for them, one prompt at a time. */
export function createBiometricKey({ biometrics }: LockPorts, scene: Scene, onProved: () => Promise<void>) {
  const { record } = scene;
  /** A prompt belongs to its scene, so one that never answers does not block the next lock's. */
  let openPrompt: (() => boolean) | undefined;
  let mayAutoPrompt = false;

  const isPrompting = () => openPrompt?.() ?? false;

  /** A cancel, a mismatch and a lockout all throw. They give undefined, and use no attempt. */
  async function show<Answer>(ask: () => Promise<Answer>): Promise<Answer | undefined> {
    const own = scene.mark();
    openPrompt = own;
    const answer = await ask().catch(() => undefined);
    if (openPrompt === own) openPrompt = undefined;
    return answer;
  }

  async function turnOff(): Promise<void> {
    const dropped = record.amend({ biometricProof: undefined });
    scene.update();
    await Promise.allSettled([dropped, biometrics.forget()]);
  }

  function canPrompt(): boolean {
    const { phase, confirming, presence, biometricKind, biometricsOn } = scene.state;
    const wanted = phase === 'locked' || confirming !== undefined;
    return wanted && presence === 'active' && biometricKind !== undefined && biometricsOn && !isPrompting();
  }

  async function prompt(): Promise<void> {
    if (!canPrompt()) return;
    mayAutoPrompt = false;
    const proof = record.get()?.biometricProof;
    const current = scene.mark();
    const released = await show(() => biometrics.release(scene.state.confirming?.action));
    if (!current() || released === undefined) return;
    if (released === proof) return onProved();
    scene.update({ biometricsChanged: true });
    await turnOff();
  }

  return {
    isPrompting,
    prompt,
    allowAutoPrompt: (allowed: boolean) => void (mayAutoPrompt = allowed),

    /** For the Unlock screen to call whenever it could prompt. It does so once for each lock. */
    autoPrompt: async (): Promise<void> => {
      if (mayAutoPrompt) await prompt();
    },

    disable: async (): Promise<void> => {
      if (scene.isOpen()) await turnOff();
    },

    async detect(): Promise<void> {
      scene.update({ biometricKind: await biometrics.kind().catch(() => undefined) });
    },

    async turnOn(): Promise<boolean> {
      const current = scene.mark();
      const biometricProof = await show(biometrics.enrol);
      const stored = record.get();
      if (biometricProof && stored && current() && (await record.commit({ ...stored, biometricProof }))) {
        scene.update({ biometricsChanged: false });
        return true;
      }
      await biometrics.forget().catch(() => undefined);
      return false;
    },
  };
}

export type BiometricKey = ReturnType<typeof createBiometricKey>;

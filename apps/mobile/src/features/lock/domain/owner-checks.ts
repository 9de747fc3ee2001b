import type { BiometricKey } from './biometric-key';
import type { Confirmation, LockPorts, LockState, Task } from './lock';
import type { PasscodePad } from './passcode-pad';
import type { Scene } from './scene';

/** Asks who is holding the phone while the app is open: before a task of the lock's own, or to confirm an action. */
export function createOwnerChecks(
  ports: LockPorts,
  scene: Scene,
  pad: PasscodePad,
  biometrics: BiometricKey,
) {
  let tellAsker: ((confirmed: boolean) => void) | undefined;

  function endConfirmation(confirmed: boolean): void {
    if (!tellAsker) return;
    tellAsker(confirmed);
    tellAsker = undefined;
    scene.update({ confirming: undefined });
  }

  function finishTask(outcome: LockState['outcome']): void {
    scene.enter('open', { task: undefined, outcome });
    endConfirmation(false);
  }

  return {
    finishTask,
    dropConfirmation: () => endConfirmation(false),

    /** It is the owner, so whatever asked goes ahead. */
    async pass(): Promise<void> {
      const { task } = scene.state;
      if (task === 'changePasscode') return pad.askForNew();
      if (!task) {
        scene.enter('open');
        return endConfirmation(true);
      }
      const current = scene.mark();
      const enrolled = await biometrics.turnOn();
      if (current()) finishTask(enrolled ? 'done' : 'failed');
    },

    /** Asks for the passcode or biometrics, for one action. False if the user cancels, or the app locks or wipes first. */
    confirm: (confirming: Confirmation): Promise<boolean> => {
      if (!scene.isOpen() || scene.state.step) return Promise.resolve(false);
      return new Promise((resolve) => {
        tellAsker = resolve;
        scene.enter('open', { confirming, step: 'current' });
        void biometrics.prompt();
      });
    },

    startTask: (task: Task): void => {
      if (!scene.isOpen()) return;
      scene.enter('open', { task, step: 'current' });
      endConfirmation(false);
    },

    /** Also cancels a confirmation. */
    leaveTask: async (): Promise<void> => {
      if (!scene.isOpen()) return scene.update({ task: undefined });
      finishTask(undefined);
      // Leaving while the last try is being saved is no way round it.
      if (scene.attemptsLeft() <= 0) await ports.wipe('lockedOut');
    },
  };
}

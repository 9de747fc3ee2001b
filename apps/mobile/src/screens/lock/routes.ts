import type { Task } from '../../features/lock/domain/lock';
import type { Screens } from '../../navigation/routes';
import { SignedInDevicesScreen } from '../session/SignedInDevicesScreen';
import { PasscodeTaskScreen } from './PasscodeTaskScreen';

declare module '../../navigation/routes' {
  interface Routes {
    PasscodeTask: { task: Task };
    SignedInDevices: undefined;
  }
}

export const lockScreens: Screens = {
  PasscodeTask: () => PasscodeTaskScreen,
  SignedInDevices: () => SignedInDevicesScreen,
};

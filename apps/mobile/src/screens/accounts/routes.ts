import type { Screens } from '../../navigation/routes';
import { AccountScreen } from './AccountScreen';
import { OutsideAccountScreen } from './OutsideAccountScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Account: { accountId: string };
    OutsideAccount: { accountId?: string };
  }
}

export const accountsScreens: Screens = {
  Account: () => AccountScreen,
  OutsideAccount: () => OutsideAccountScreen,
};

import type { Screens } from '../../navigation/routes';
import { AccountScreen } from './AccountScreen';
import { ImportScreen } from './ImportScreen';
import { OutsideAccountScreen } from './OutsideAccountScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Account: { accountId: string };
    /** Without an account, it makes one from the file. */
    Import: { accountId?: string };
    OutsideAccount: { accountId?: string };
  }
}

export const accountsScreens: Screens = {
  Account: () => AccountScreen,
  Import: () => ImportScreen,
  OutsideAccount: () => OutsideAccountScreen,
};

import type { DepositRequest } from '@bank/contract/wire/deposits';
import type { Screens } from '../../navigation/routes';
import { SendDepositScreen } from './SendDepositScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** Without a request, it shows the deposit that is under way. */
    SendDeposit: { request?: DepositRequest };
  }
}

export const depositsScreens: Screens = { SendDeposit: () => SendDepositScreen };

import type { Deposit, DepositRequest } from '@bank/contract/wire/deposits';
import type { Screens } from '../../navigation/routes';
import { DepositReceiptScreen } from './DepositReceiptScreen';
import { SendDepositScreen } from './SendDepositScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** Without a request, it shows the deposit that is under way. */
    SendDeposit: { request?: DepositRequest };
    DepositReceipt: { deposit: Deposit };
  }
}

export const depositsScreens: Screens = {
  SendDeposit: () => SendDepositScreen,
  DepositReceipt: () => DepositReceiptScreen,
};

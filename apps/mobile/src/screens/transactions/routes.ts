import type { Screens } from '../../navigation/routes';
import { ManualTransactionScreen } from './ManualTransactionScreen';
import { TransactionScreen } from './TransactionScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Transaction: { transactionId: string };
    ManualTransaction: { accountId: string; transactionId?: string };
  }
}

export const transactionsScreens: Screens = {
  Transaction: () => TransactionScreen,
  ManualTransaction: () => ManualTransactionScreen,
};

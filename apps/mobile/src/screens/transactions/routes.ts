import type { Transaction } from '@bank/contract/wire/transactions';
import type { Screens } from '../../navigation/routes';
import { ManualTransactionScreen } from './ManualTransactionScreen';
import { TransactionScreen } from './TransactionScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Transaction: { transactionId: string };
    /** With a row, it edits that row. */
    ManualTransaction: { accountId: string; row?: Transaction };
  }
}

export const transactionsScreens: Screens = {
  Transaction: () => TransactionScreen,
  ManualTransaction: () => ManualTransactionScreen,
};

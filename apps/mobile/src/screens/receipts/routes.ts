import type { Receipt } from '@bank/contract/wire/receipts';
import type { Screens } from '../../navigation/routes';
import { FileReceiptScreen } from './FileReceiptScreen';
import { ReceiptsScreen } from './ReceiptsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Receipts: undefined;
    FileReceipt: { receipt: Receipt };
  }
}

export const receiptsScreens: Screens = {
  Receipts: () => ReceiptsScreen,
  FileReceipt: () => FileReceiptScreen,
};

import type { Screens } from '../../navigation/routes';
import { NetWorthScreen } from './NetWorthScreen';
import { TransferSuggestionsScreen } from './TransferSuggestionsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    NetWorth: undefined;
    TransferSuggestions: undefined;
  }
}

export const overviewScreens: Screens = {
  NetWorth: () => NetWorthScreen,
  TransferSuggestions: () => TransferSuggestionsScreen,
};

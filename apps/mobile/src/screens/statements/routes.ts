import type { Day } from '@bank/contract/days';
import type { Screens } from '../../navigation/routes';
import { StatementScreen } from './StatementScreen';
import { StatementsScreen } from './StatementsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Statements: { accountId: string } | undefined;
    Statement: { statementId: string; periodMonth: Day; last4: string };
  }
}

export const statementsScreens: Screens = {
  Statements: () => StatementsScreen,
  Statement: () => StatementScreen,
};

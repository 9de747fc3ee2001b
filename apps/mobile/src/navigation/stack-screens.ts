import { accountsScreens } from '../screens/accounts/routes';
import { alertsScreens } from '../screens/alerts/routes';
import { depositsScreens } from '../screens/deposits/routes';
import { draftsScreens } from '../screens/drafts/routes';
import { historyScreens } from '../screens/history/routes';
import { locationsScreens } from '../screens/locations/routes';
import { lockScreens } from '../screens/lock/routes';
import { movementsScreens } from '../screens/movements/routes';
import { overviewScreens } from '../screens/overview/routes';
import { receiptsScreens } from '../screens/receipts/routes';
import { statementsScreens } from '../screens/statements/routes';
import { tagsScreens } from '../screens/tags/routes';
import { transactionsScreens } from '../screens/transactions/routes';
import type { Screens } from './routes';

export const stackScreens: Screens = {
  ...accountsScreens,
  ...alertsScreens,
  ...depositsScreens,
  ...draftsScreens,
  ...historyScreens,
  ...locationsScreens,
  ...lockScreens,
  ...movementsScreens,
  ...overviewScreens,
  ...receiptsScreens,
  ...statementsScreens,
  ...tagsScreens,
  ...transactionsScreens,
};

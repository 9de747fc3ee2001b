import type { Movement } from '@bank/contract/wire/movements';
import type { Payee } from '@bank/contract/wire/payees';
import type { MovementDraft } from '../../features/movements/domain/draft';
import type { Screens } from '../../navigation/routes';
import { EditMovementScreen } from './EditMovementScreen';
import { MovementScreen } from './MovementScreen';
import { PayeeScreen } from './PayeeScreen';
import { SendMovementScreen } from './SendMovementScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** Without a draft, it shows the request that is under way. */
    SendMovement: { draft?: MovementDraft };
    Movement: { movement: Movement };
    EditMovement: { movement: Movement };
    Payee: { payee?: Payee };
  }
}

export const movementsScreens: Screens = {
  SendMovement: () => SendMovementScreen,
  Movement: () => MovementScreen,
  EditMovement: () => EditMovementScreen,
  Payee: () => PayeeScreen,
};

import type { AddCommands } from '../office';
import { backupCommands } from './backups';
import { cardCommands } from './cards';
import { depositCommands } from './deposits';
import { ledgerCommands } from './ledger';
import { locationCommands } from './locations';
import { movementCommands } from './movements';
import { pushCommands } from './pushes';
import { queueCommands } from './queue';
import { statementCommands } from './statements';
import { userCommands } from './users';
import { versionCommands } from './versions';

export const commandGroups: AddCommands[] = [
  userCommands,
  ledgerCommands,
  versionCommands,
  movementCommands,
  depositCommands,
  queueCommands,
  cardCommands,
  pushCommands,
  statementCommands,
  locationCommands,
  backupCommands,
];

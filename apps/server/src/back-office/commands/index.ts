import type { AddCommands } from '../office';
import { backupCommands } from './backups';
import { cardCommands } from './cards';
import { depositCommands } from './deposits';
import { detailCommands } from './details';
import { feedCommands } from './feed';
import { ledgerCommands } from './ledger';
import { linkCommands } from './link';
import { limitCommands } from './limits';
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
  feedCommands,
  linkCommands,
  detailCommands,
  versionCommands,
  limitCommands,
  movementCommands,
  depositCommands,
  queueCommands,
  cardCommands,
  pushCommands,
  statementCommands,
  locationCommands,
  backupCommands,
];

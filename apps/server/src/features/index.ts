import type { Feature } from '../core/feature';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { attachments } from './attachments';
import { bulkTags } from './bulk-tags';
import { cards } from './cards';
import { changes } from './changes';
import { deposits } from './deposits';
import { exportFiles } from './exports';
import { imports } from './imports';
import { locations } from './locations';
import { merchants } from './merchants';
import { movements } from './movements';
import { netWorth } from './net-worth';
import { notes } from './notes';
import { ownTransfers } from './own-transfers';
import { payees } from './payees';
import { receipts } from './receipts';
import { session } from './session';
import { statements } from './statements';
import { tagRules } from './tag-rules';
import { tags } from './tags';
import { totals } from './totals';
import { transactions } from './transactions';
import { updateGate } from './update-gate';
import { upkeep } from './upkeep';

export const features: Feature[] = [
  upkeep,
  updateGate,
  session,
  accounts,
  imports,
  ownTransfers,
  netWorth,
  transactions,
  changes,
  tags,
  notes,
  attachments,
  receipts,
  bulkTags,
  tagRules,
  merchants,
  totals,
  exportFiles,
  payees,
  movements,
  deposits,
  cards,
  alerts,
  statements,
  locations,
];

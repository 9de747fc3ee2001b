import type { accountEndpoints } from './accounts';
import type { alertEndpoints } from './alerts';
import type { attachmentEndpoints } from './attachments';
import type { bulkTagEndpoints } from './bulk-tags';
import type { cardEndpoints } from './cards';
import type { changeEndpoints } from './changes';
import type { depositEndpoints } from './deposits';
import type { exportEndpoints } from './exports';
import type { healthEndpoints } from './health';
import type { importEndpoints } from './imports';
import type { locationEndpoints } from './locations';
import type { merchantEndpoints } from './merchants';
import type { movementEndpoints } from './movements';
import type { netWorthEndpoints } from './net-worth';
import type { noteEndpoints } from './notes';
import type { ownTransferEndpoints } from './own-transfers';
import type { payeeEndpoints } from './payees';
import type { receiptEndpoints } from './receipts';
import type { sessionEndpoints } from './session';
import type { statementEndpoints } from './statements';
import type { tagRuleEndpoints } from './tag-rules';
import type { tagEndpoints } from './tags';
import type { totalEndpoints } from './totals';
import type { transactionEndpoints } from './transactions';
import type { updateGateEndpoints } from './update-gate';

/** The whole endpoint table, from which the routes, the OpenAPI document and the app's client derive. */
export type Endpoints = typeof healthEndpoints &
  typeof sessionEndpoints &
  typeof accountEndpoints &
  typeof importEndpoints &
  typeof ownTransferEndpoints &
  typeof netWorthEndpoints &
  typeof transactionEndpoints &
  typeof changeEndpoints &
  typeof updateGateEndpoints &
  typeof tagEndpoints &
  typeof noteEndpoints &
  typeof attachmentEndpoints &
  typeof receiptEndpoints &
  typeof bulkTagEndpoints &
  typeof tagRuleEndpoints &
  typeof merchantEndpoints &
  typeof totalEndpoints &
  typeof exportEndpoints &
  typeof payeeEndpoints &
  typeof movementEndpoints &
  typeof depositEndpoints &
  typeof cardEndpoints &
  typeof alertEndpoints &
  typeof statementEndpoints &
  typeof locationEndpoints;

export type EndpointName = keyof Endpoints;

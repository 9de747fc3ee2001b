import foundation from './001-foundation';
import users from './002-users';
import ledger from './003-ledger';
import tags from './004-tags';
import attachments from './005-attachments';
import search from './006-search';
import updateGate from './007-update-gate';
import bulkTags from './008-bulk-tags';
import tagRules from './009-tag-rules';
import movements from './010-movements';
import deposits from './011-deposits';
import cards from './012-cards';
import alerts from './013-alerts';
import statements from './014-statements';
import locations from './015-locations';
import totalsIndexes from './016-totals-indexes';
import trigramSearch from './017-trigram-search';
import outsideAccounts from './018-outside-accounts';
import ownTransfers from './019-own-transfers';
import signIns from './020-sign-ins';
import secrets from './021-secrets';
import feed from './022-feed';
import tagParts from './023-tag-parts';
import receipts from './024-receipts';
import everydayBanking from './025-everyday-banking';
import changes from './026-changes';
import countLimits from './027-count-limits';

/** In order. A released step is never edited: a change is a new step. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-users': users,
  '003-ledger': ledger,
  '004-tags': tags,
  '005-attachments': attachments,
  '006-search': search,
  '007-update-gate': updateGate,
  '008-bulk-tags': bulkTags,
  '009-tag-rules': tagRules,
  '010-movements': movements,
  '011-deposits': deposits,
  '012-cards': cards,
  '013-alerts': alerts,
  '014-statements': statements,
  '015-locations': locations,
  '016-totals-indexes': totalsIndexes,
  '017-trigram-search': trigramSearch,
  '018-outside-accounts': outsideAccounts,
  '019-own-transfers': ownTransfers,
  '020-sign-ins': signIns,
  '021-secrets': secrets,
  '022-feed': feed,
  '023-tag-parts': tagParts,
  '024-receipts': receipts,
  '025-everyday-banking': everydayBanking,
  '026-changes': changes,
  '027-count-limits': countLimits,
};

import { accounts } from './accounts';
import { alerts } from './alerts';
import { cards } from './cards';
import { common, refusals } from './common';
import { crash } from './crash';
import { deposits } from './deposits';
import { drafts } from './drafts';
import { help } from './help';
import { history } from './history';
import { imports } from './imports';
import { locations } from './locations';
import { lock } from './lock';
import { merchants } from './merchants';
import { more } from './more';
import { movements } from './movements';
import { notes } from './notes';
import { outlook } from './outlook';
import { netWorth, ownTransfers } from './overview';
import { photos } from './photos';
import { receipts } from './receipts';
import { search } from './search';
import { session } from './session';
import { splits } from './splits';
import { statements } from './statements';
import { tags } from './tags';
import { transactions } from './transactions';
import { updateGate } from './update-gate';

export const en = {
  accounts,
  alerts,
  cards,
  common,
  crash,
  deposits,
  drafts,
  help,
  history,
  imports,
  locations,
  lock,
  merchants,
  more,
  movements,
  netWorth,
  notes,
  outlook,
  ownTransfers,
  photos,
  receipts,
  search,
  session,
  splits,
  statements,
  tags,
  transactions,
  updateGate,
  refusals,
} as const;

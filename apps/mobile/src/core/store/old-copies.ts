import type { Account } from '@bank/contract/wire/accounts';
import type { Tag } from '@bank/contract/wire/tags';
import type { Attachment, Transaction } from '@bank/contract/wire/transactions';
import type { Answer } from '../api/api-client';
import { readCopy } from '../storage/saved-copies';
import { userEntry } from '../storage/user-storage';
import type { AccountRows, Head } from './saved-store';

// Converts what releases 1.0.0 and 1.1.0 saved. It has no cursor, so the bank's first answer replaces it all.

interface OldList<Item> {
  items: Item[];
  savedAt: number;
  trimmed?: boolean;
}

/** A field that a row has gained since does not compile until it has a value below. */
type OldRow = Pick<
  Transaction,
  'id' | 'accountId' | 'postedAt' | 'amount' | 'description' | 'status' | 'note' | 'noteVersion' | 'tags'
> &
  Pick<
    Transaction,
    'isManual' | 'alreadyCounted' | 'isTransfer' | 'isReversed' | 'reversalOf' | 'attachmentCount'
  >;

const OLD_ROW_LIMIT = 500;

type GrownList = 'alerts' | 'deposits' | 'movements' | 'payees' | 'statements' | 'tag-rules';

/** The fields that each list's items have gained since. */
const GAINED: { [Name in GrownList]: Partial<Answer<`GET /${Name}`>['items'][number]> } = {
  alerts: { lastPush: null, offForNewType: false },
  deposits: { confirmationCode: '', rejectionSeen: true },
  movements: { memo: null, seriesId: null, repeat: null },
  payees: { linkedAccountId: null, paidBefore: false },
  statements: { isImported: false },
  'tag-rules': { byMerchant: false },
};

export function fromOldList<Item>(name: string, items: Item[]): Item[] {
  const gained = GAINED[name === 'failed-movements' ? 'movements' : (name as GrownList)];
  return items.map((item) => ({ ...gained, ...item }));
}

export const isOldCopy = (name: string): boolean => /^(accounts$|tags$|recent:)/.test(name);

export async function readOldHead(): Promise<Head> {
  const accounts = await readCopy<OldList<Account>>('accounts');
  const tags = await readCopy<OldList<Tag>>('tags');
  return {
    accounts: accounts?.items,
    tags: tags?.items,
    updatedAt: accounts?.savedAt,
    versions: {},
    lastSeq: 0,
  };
}

export async function readOldRows(accountId: string): Promise<AccountRows | undefined> {
  const list = await readCopy<OldList<OldRow>>(`recent:${accountId}`);
  if (!list) return undefined;
  const photos = await userEntry<Pick<Attachment, 'id' | 'transactionId' | 'kind' | 'createdAt'>[]>(
    'keptPhotos',
  )
    .read()
    .catch(() => undefined);
  const rows = list.items.map((row, index): Transaction => ({
    ...row,
    seq: -index,
    isOpening: row.description === 'Opening balance' && !row.isManual,
    attachments: (photos ?? [])
      .filter(({ transactionId }) => transactionId === row.id)
      .map((photo) => ({ ...photo, pageCount: null, filedBy: null })),
  }));
  const last = list.trimmed || rows.length >= OLD_ROW_LIMIT ? rows.at(-1) : undefined;
  return { rows, firstLeftOut: last && { postedAt: last.postedAt, seq: last.seq - 1 } };
}

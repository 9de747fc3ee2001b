// Written by `npm run schema` from the migrations.
import type { Platform } from '@bank/contract/access';
import type { PayeeDetails } from '@bank/contract/payees';
import type { Refusal } from '@bank/contract/refusal';
import type { AppConfig as AppSettings } from '@bank/contract/wire/update-gate';
import type { ColumnType } from 'kysely';

export type ArrayType<T> = ArrayTypeImpl<T> extends (infer U)[] ? U[] : ArrayTypeImpl<T>;

export type ArrayTypeImpl<T> =
  T extends ColumnType<infer S, infer I, infer U> ? ColumnType<S[], I[], U[]> : T[];

export type Generated<T> =
  T extends ColumnType<infer S, infer I, infer U>
    ? ColumnType<S, I | undefined, U>
    : ColumnType<T, T | undefined, T>;

export type Json = JsonValue;

export type JsonArray = JsonValue[];

export type JsonObject = {
  [x: string]: JsonValue | undefined;
};

export type JsonPrimitive = boolean | number | string | null;

export type JsonValue = JsonArray | JsonObject | JsonPrimitive;

export interface Accounts {
  availableBalance: Generated<string>;
  balanceAsOf: string | null;
  closedOn: string | null;
  coreId: string | null;
  currency: Generated<string>;
  currentBalance: Generated<string>;
  fedFrom: string | null;
  id: Generated<string>;
  institutionId: Generated<string>;
  isExternal: Generated<boolean>;
  last4: string;
  nickname: string;
  openedOn: Generated<string>;
  sealedNumber: string | null;
  seq: Generated<number>;
  type: 'checking' | 'savings' | 'credit' | 'loan';
  updatedAt: Generated<string>;
  userId: string;
}

export interface AppConfig {
  latestVersion: string | null;
  message: string | null;
  minVersion: Generated<string>;
  onlyRow: Generated<boolean>;
  routingNumber: string | null;
  scheduledFrom: string | null;
  scheduledMinVersion: string | null;
  supportPhone: string | null;
  supportUrl: string | null;
  timeZone: Generated<string>;
}

export interface AppConfigHistory {
  changedAt: Generated<string>;
  changedBy: Generated<string>;
  id: Generated<number>;
  newValue: string | null;
  oldValue: string | null;
  platform: string | null;
  setting: string;
}

export interface AppPlatforms {
  latestVersion: string | null;
  minOsVersion: string | null;
  minVersion: string | null;
  platform: 'ios' | 'android' | 'web';
  scheduledFrom: string | null;
  scheduledMinVersion: string | null;
  storeUrl: string | null;
}

export interface Attachments {
  accountId: Generated<string>;
  createdAt: Generated<string>;
  filedBy: 'bank' | 'user' | null;
  id: Generated<string>;
  kind: 'receipt' | 'check' | 'other';
  pageCount: number | null;
  pdfPath: string | null;
  postedAt: Generated<string>;
  receiptId: string | null;
  seq: Generated<number>;
  storagePath: string;
  text: string | null;
  thumbnailPath: string;
  transactionId: string;
}

export interface BalanceAlerts {
  accountId: string;
  armed: Generated<boolean>;
  enabled: Generated<boolean>;
  id: Generated<string>;
  lastFiredAt: string | null;
  offForNewType: Generated<boolean>;
  seq: Generated<number>;
  threshold: string;
  userId: Generated<string>;
}

export interface CardOrders {
  cardId: string;
  createdAt: Generated<string>;
  id: Generated<string>;
  mailingAddress: Generated<string>;
  reason: 'lost' | 'damaged' | 'stolen' | 'expired';
  replacementId: string | null;
  status: Generated<'requested' | 'mailed'>;
}

export interface Cards {
  accountId: string;
  coreId: string | null;
  expiresOn: Generated<string>;
  id: Generated<string>;
  last4: Generated<string>;
  seq: Generated<number>;
  status: Generated<'active' | 'off' | 'reorder_pending' | 'closed'>;
  userId: Generated<string>;
}

export interface Changes {
  accountId: string | null;
  loggedAt: Generated<string>;
  topic: string;
  /**
   * Null beside an account: too many of its rows to list
   */
  transactionIds: string[] | null;
  userId: string;
  xid: Generated<string>;
}

export interface Credentials {
  lastOtpStep: Generated<number>;
  locked: Generated<boolean>;
  otpSecret: string | null;
  passwordHash: string | null;
  userId: string;
  username: string;
  usernameKey: Generated<string>;
}

export interface DataKey {
  fingerprint: Buffer;
  onlyRow: Generated<boolean>;
}

export interface DeclinedTags {
  tagId: string;
  transactionId: string;
}

export interface Deposits {
  accountId: string;
  amount: string;
  backPath: string;
  confirmationCode: Generated<string>;
  creditId: string | null;
  frontPath: string;
  id: Generated<string>;
  idempotencyKey: string | null;
  rejectionSeen: Generated<boolean>;
  rejectReason: string | null;
  seq: Generated<number>;
  status: Generated<'submitted' | 'under_review' | 'accepted' | 'rejected'>;
  submittedAt: Generated<string>;
  submittedOn: Generated<string>;
  userId: string;
}

export interface ExportBatches {
  amounts: ArrayType<string>;
  createdAt: Generated<string>;
  exportId: string;
  number: number;
  transactionIds: string[];
}

export interface FeedRuns {
  finishedAt: string;
  kind: string;
}

export interface IdempotencyKeys {
  createdId: string | null;
  expiresAt: string | null;
  fingerprint: string;
  key: string;
  operation: string;
  refusal: Refusal | null;
  userId: string;
}

export interface Imports {
  accountId: string;
  added: number;
  choices: Json;
  createdAt: Generated<string>;
  duplicates: number;
  fileName: string;
  firstDay: string | null;
  id: Generated<string>;
  last4: string | null;
  lastDay: string | null;
  layout: string;
  seq: Generated<number>;
  transactionIds: string[];
}

export interface Institutions {
  id: Generated<string>;
  isHomeBank: Generated<boolean>;
  name: string;
  nameKey: Generated<string>;
  userId: string | null;
}

export interface LinkedPayments {
  accountId: string;
  creditId: string | null;
  movementId: string;
}

export interface Locations {
  address: string;
  hours: string;
  id: Generated<string>;
  kind: 'branch' | 'atm';
  lat: number;
  lng: number;
  name: string;
}

export interface LooseFiles {
  deleteAfter: string;
  path: string;
}

export interface MoneyLimits {
  dailyDeposit: Generated<string>;
  dailyPayment: Generated<string>;
  deposit: Generated<string>;
  onlyRow: Generated<boolean>;
  payment: Generated<string>;
  transfer: Generated<string>;
}

export interface MoneyMovements {
  amount: string;
  confirmationCode: Generated<string>;
  createdAt: Generated<string>;
  creditId: string | null;
  debitId: string | null;
  failureReason: string | null;
  failureSeen: Generated<boolean>;
  fromAccountId: string;
  id: Generated<string>;
  idempotencyKey: string | null;
  kind: 'transfer' | 'payment';
  memo: string | null;
  occurrence: number | null;
  payee: PayeeDetails | null;
  payeeId: string | null;
  scheduledFor: Generated<string>;
  seq: Generated<number>;
  seriesId: string | null;
  status: Generated<'scheduled' | 'processing' | 'completed' | 'failed' | 'cancelled'>;
  toAccountId: string | null;
  userId: string;
}

export interface MovementSeries {
  amount: string;
  anchorDay: string;
  anchorOccurrence: Generated<number>;
  count: number | null;
  every: 'week' | 'twoWeeks' | 'month';
  id: Generated<string>;
  isStopped: Generated<boolean>;
  memo: string | null;
  until: string | null;
}

export interface NewCharges {
  firstDay: Generated<string>;
  id: Generated<number>;
  lastDay: Generated<string>;
  userId: string;
}

export interface OtpChallenges {
  expiresAt: Generated<string>;
  id: Generated<string>;
  tries: Generated<number>;
  userId: string;
}

export interface Payees {
  accountRef: string | null;
  email: string | null;
  id: Generated<string>;
  kind: 'company' | 'person';
  linkedAccountId: string | null;
  name: string;
  paidBefore: Generated<boolean>;
  phone: string | null;
  userId: string;
}

export interface PushDeliveries {
  attempts: Generated<number>;
  detail: string | null;
  dueAt: Generated<string>;
  id: Generated<string>;
  platform: string;
  pushId: string;
  sessionId: string;
  state: Generated<'pending' | 'sent' | 'recorded' | 'dropped' | 'failed'>;
}

export interface Pushes {
  accountId: string | null;
  alertId: string | null;
  body: string;
  createdAt: Generated<string>;
  id: Generated<string>;
  seq: Generated<number>;
  title: string;
  userId: string;
}

export interface PushTokens {
  id: Generated<string>;
  platform: 'ios' | 'android';
  sessionId: string;
  token: string;
}

export interface RateCounters {
  bucket: string;
  count: number;
  minute: string;
}

export interface Receipts {
  amounts: Generated<ArrayType<string>>;
  candidates: Generated<string[]>;
  createdAt: Generated<string>;
  date: string | null;
  days: Generated<ArrayType<string>>;
  declined: Generated<string[]>;
  filedAt: string | null;
  id: Generated<string>;
  merchant: string | null;
  pageCount: number | null;
  pdfPath: string | null;
  state: Generated<'reading' | 'waiting' | 'filed'>;
  storagePath: string;
  text: string | null;
  thumbnailPath: string;
  total: string | null;
  userId: string;
}

export interface RefreshTokens {
  generation: number;
  sessionId: string;
  tokenHash: Buffer;
}

export interface RowlessLines {
  accountId: string;
  coreId: string;
  isVoid: Generated<boolean>;
  reference: string | null;
  replacedBy: string | null;
}

export interface RunningBackup {
  filesKeptUntil: string;
  onlyRow: Generated<boolean>;
}

export interface SchemaMigrations {
  name: string;
}

export interface Sessions {
  appVersion: string | null;
  createdAt: Generated<string>;
  disowned: Generated<boolean>;
  generation: Generated<number>;
  id: Generated<string>;
  lastUsedAt: Generated<string>;
  model: string | null;
  platform: string | null;
  revokedAt: string | null;
  userId: string;
}

export interface SignInFailures {
  failures: number;
  lastTriedAt: Generated<string>;
  lockedUntil: string | null;
  usernameHash: Buffer;
}

export interface SignInNotices {
  newSessionId: string;
  sessionId: string;
}

export interface StatedBalances {
  accountId: string;
  amount: string;
  day: string;
  id: Generated<string>;
  importId: string | null;
  inForce: Generated<boolean>;
  overrides: Generated<Json>;
  seq: Generated<number>;
}

export interface StatementEntries {
  accountId: string;
  amount: string;
  periodMonth: string;
  transactionId: string;
}

export interface Statements {
  accountId: string;
  closingBalance: string;
  filePath: string;
  id: Generated<string>;
  importedDigest: string | null;
  openingBalance: string;
  periodMonth: string;
}

export interface TagChangeParts {
  added: boolean;
  amounts: Json | null;
  changeId: string;
  tagId: string;
  transactionIds: string[];
  userId: string;
}

export interface TagChanges {
  changed: Generated<number>;
  createdAt: Generated<string>;
  id: string;
  undoneBy: string | null;
  userId: string;
}

export interface TagRules {
  byMerchant: Generated<boolean>;
  changeId: string | null;
  contains: string;
  id: Generated<string>;
  merchantKey: Generated<string>;
  phrase: Generated<string>;
  tagId: string;
  userId: string;
}

export interface Tags {
  color: Generated<'orange' | 'green' | 'blue' | 'purple' | 'pink' | 'teal' | 'amber' | 'grey'>;
  id: Generated<string>;
  lastUsedAt: string | null;
  name: string;
  nameKey: Generated<string>;
  searchText: Generated<string>;
  userId: string;
}

export interface Transactions {
  accountId: string;
  alreadyCounted: Generated<boolean>;
  amount: string;
  coreAsOf: string | null;
  coreId: string | null;
  description: string;
  id: Generated<string>;
  isManual: Generated<boolean>;
  isOpening: Generated<boolean>;
  isReversed: Generated<boolean>;
  isTransfer: Generated<boolean>;
  isUpcoming: Generated<boolean>;
  merchant: Generated<string>;
  note: string | null;
  noteVersion: Generated<number>;
  postedAt: Generated<string>;
  receiptText: string | null;
  reversalOf: string | null;
  searchLetters: Generated<string>;
  searchText: Generated<string>;
  seq: Generated<number>;
  sightings: Json | null;
  status: Generated<'pending' | 'posted'>;
  userId: Generated<string>;
}

export interface TransactionTags {
  accountId: Generated<string>;
  part: string | null;
  postedAt: Generated<string>;
  seq: Generated<number>;
  shrunkFrom: string | null;
  tagId: string;
  transactionId: string;
}

export interface TransferHabits {
  fromKey: string;
  toKey: string;
  userId: string;
}

export interface TransferPairs {
  fromId: string;
  isTransfer: boolean;
  toId: string;
}

export interface UnreadFiles {
  attempts: Generated<number>;
  dueAt: Generated<string>;
  id: string;
  round: number | null;
  seq: Generated<number>;
  userId: string;
}

export interface Users {
  authSubject: Generated<string>;
  coreId: string | null;
  createdAt: Generated<string>;
  displayName: string;
  enrolled: Generated<boolean>;
  id: Generated<string>;
  mailingAddress: Generated<string>;
}

export interface ValueTimes {
  asOf: string;
  field: string;
  rowId: string;
}

export interface VersionPolicies {
  latestVersion: string | null;
  message: string | null;
  minOsVersion: string | null;
  minVersion: string;
  platform: Platform | null;
  scheduled: NonNullable<AppSettings['upcoming']>[] | null;
  storeUrl: string | null;
  supportPhone: string | null;
  supportUrl: string | null;
  timeZone: string;
}

export interface DB {
  accounts: Accounts;
  appConfig: AppConfig;
  appConfigHistory: AppConfigHistory;
  appPlatforms: AppPlatforms;
  attachments: Attachments;
  balanceAlerts: BalanceAlerts;
  cardOrders: CardOrders;
  cards: Cards;
  changes: Changes;
  credentials: Credentials;
  dataKey: DataKey;
  declinedTags: DeclinedTags;
  deposits: Deposits;
  exportBatches: ExportBatches;
  feedRuns: FeedRuns;
  idempotencyKeys: IdempotencyKeys;
  imports: Imports;
  institutions: Institutions;
  linkedPayments: LinkedPayments;
  locations: Locations;
  looseFiles: LooseFiles;
  moneyLimits: MoneyLimits;
  moneyMovements: MoneyMovements;
  movementSeries: MovementSeries;
  newCharges: NewCharges;
  otpChallenges: OtpChallenges;
  payees: Payees;
  pushDeliveries: PushDeliveries;
  pushes: Pushes;
  pushTokens: PushTokens;
  rateCounters: RateCounters;
  receipts: Receipts;
  refreshTokens: RefreshTokens;
  rowlessLines: RowlessLines;
  runningBackup: RunningBackup;
  schemaMigrations: SchemaMigrations;
  sessions: Sessions;
  signInFailures: SignInFailures;
  signInNotices: SignInNotices;
  statedBalances: StatedBalances;
  statementEntries: StatementEntries;
  statements: Statements;
  tagChangeParts: TagChangeParts;
  tagChanges: TagChanges;
  tagRules: TagRules;
  tags: Tags;
  transactions: Transactions;
  transactionTags: TransactionTags;
  transferHabits: TransferHabits;
  transferPairs: TransferPairs;
  unreadFiles: UnreadFiles;
  users: Users;
  valueTimes: ValueTimes;
  versionPolicies: VersionPolicies;
}

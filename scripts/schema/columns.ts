// What the catalog cannot say about a column.

/** Required columns that an insert leaves out, because a trigger fills them. */
export const FILLED_BY_TRIGGER = [
  ...['account_id', 'posted_at', 'seq'].flatMap((name) => [
    `attachments.${name}`,
    `transaction_tags.${name}`,
  ]),
  'balance_alerts.armed',
  'balance_alerts.user_id',
  'card_orders.mailing_address',
  'cards.expires_on',
  'cards.last4',
  'cards.user_id',
  'deposits.confirmation_code',
  'money_movements.confirmation_code',
  'transactions.merchant',
  'transactions.user_id',
];

/** The shapes of JSON, and the columns of views. */
export const COLUMN_TYPES = {
  'idempotency_keys.refusal': 'Refusal | null',
  'money_movements.payee': 'PayeeDetails | null',
  'version_policies.min_version': 'string',
  'version_policies.platform': 'Platform | null',
  'version_policies.scheduled': "NonNullable<AppSettings['upcoming']>[] | null",
  'version_policies.time_zone': 'string',
};

export const TYPE_IMPORTS = {
  AppSettings: '@bank/contract/wire/update-gate#AppConfig',
  PayeeDetails: '@bank/contract/payees',
  Platform: '@bank/contract/access',
  Refusal: '@bank/contract/refusal',
};

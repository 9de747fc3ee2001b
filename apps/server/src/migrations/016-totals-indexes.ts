export default String.raw`
-- A customer's rows arrive among everyone else's, about one to a page. Totals read these indexes and no page.
drop index transactions_by_user, transactions_by_account;
create unique index transactions_by_user on transactions (user_id, posted_at desc, seq desc)
  include (amount, is_transfer, is_reversed, reversal_of);
create index transactions_by_account on transactions (account_id, posted_at desc, seq desc)
  include (amount, is_transfer, is_reversed, reversal_of);
`;

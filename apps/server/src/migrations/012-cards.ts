export default String.raw`
create table cards (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  -- Copied from the account by a trigger.
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  last4 char(4) not null check (last4 ~ '^[0-9]{4}$'),
  status text not null default 'active' check (status in ('active', 'off', 'reorder_pending', 'closed')),
  expires_on date not null default date_trunc('month', bank_today()::timestamp) + interval '4 years 1 month -1 day'
);
create index on cards (user_id);
create index on cards (account_id);

create table card_orders (
  id uuid primary key default gen_random_uuid(),
  card_id uuid not null unique references cards,
  reason text not null check (reason in ('lost', 'damaged', 'stolen')),
  status text not null default 'requested' check (status in ('requested', 'mailed')),
  -- The address that the customer confirmed, copied by a trigger.
  mailing_address text not null,
  replacement_id uuid references cards,
  created_at timestamptz not null default bank_now()
);
create index on card_orders (created_at) where status = 'requested';

create function admit_card() returns trigger language plpgsql as $$
declare account accounts;
begin
  select * into account from accounts where id = new.account_id;
  if not found then perform refuse(404, 'not_found', 'Account not found'); end if;
  if account.is_external or account.type not in ('checking', 'savings') then
    perform refuse(422, 'not_cash_account', 'A debit card belongs to a checking or savings account at the bank');
  end if;
  if new.status = 'reorder_pending' then
    perform refuse(409, 'reorder_by_order', 'To reorder a card, insert a card order');
  end if;
  new.user_id := account.user_id;
  -- Other digits than the account's earlier cards, so that a replacement can be told apart.
  new.last4 := coalesce(new.last4, (
    select digits from generate_series(0, 9999) n, to_char(n, 'FM0000') digits
    where digits not in (select last4::text from cards where account_id = new.account_id)
    order by random() limit 1));
  return new;
end $$;
create trigger admit before insert on cards for each row execute function admit_card();

-- The twin of checkCardInUse in the contract.
create function require_card_in_use(status text) returns void language plpgsql as $$
begin
  if status = 'closed' then perform refuse(409, 'card_closed', 'This card is closed'); end if;
  if status = 'reorder_pending' then
    perform refuse(409, 'reorder_pending', 'A replacement for this card is already on order');
  end if;
end $$;

create function guard_card() returns trigger language plpgsql as $$
begin
  if (new.id, new.user_id, new.account_id) <> (old.id, old.user_id, old.account_id) then
    perform refuse(409, 'card_fixed', 'A card keeps its id and its account');
  end if;
  -- The bank may close any card.
  if new.status in (old.status, 'closed') then return new; end if;
  perform require_card_in_use(old.status);
  if new.status = 'reorder_pending' and pg_trigger_depth() = 1 then
    perform refuse(409, 'reorder_by_order', 'To reorder a card, insert a card order');
  end if;
  return new;
end $$;
create trigger guard before update on cards for each row execute function guard_card();

create function place_card_order() returns trigger language plpgsql as $$
declare card cards;
begin
  select * into card from cards where id = new.card_id for no key update;
  if not found then perform refuse(404, 'not_found', 'Card not found'); end if;
  perform require_card_in_use(card.status);
  if new.status <> 'requested' then perform refuse(409, 'wrong_status', 'A card order starts as requested'); end if;
  update cards set status = case new.reason when 'stolen' then 'closed' else 'reorder_pending' end where id = card.id;
  new.mailing_address := (select mailing_address from users where id = card.user_id);
  return new;
end $$;
create trigger place before insert on card_orders for each row execute function place_card_order();

create function advance_card_order() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' or (new.card_id, new.reason) <> (old.card_id, old.reason) then
    perform refuse(409, 'order_fixed', 'A card order stays on record, with its card and its reason');
  end if;
  if new.status = old.status then return new; end if;
  if old.status = 'mailed' then perform refuse(409, 'wrong_status', 'This order has already been mailed'); end if;
  update cards set status = 'closed' where id = new.card_id;
  insert into cards (account_id) select account_id from cards where id = new.card_id
    returning id into new.replacement_id;
  return new;
end $$;
create trigger advance before update or delete on card_orders for each row execute function advance_card_order();

-- A purchase, as a pending debit. The lock makes a switch that is under way count.
create function charge_card(card_id uuid, price numeric, merchant text) returns uuid language plpgsql as $$
declare card cards; charge uuid;
begin
  select * into card from cards where id = card_id for share;
  if not found then perform refuse(404, 'not_found', 'Card not found'); end if;
  if card.status <> 'active' then
    perform refuse(409, 'card_declined', 'Declined: the card is ' || replace(card.status, 'reorder_pending', 'being replaced'));
  end if;
  if card.expires_on < bank_today() then perform refuse(409, 'card_declined', 'Declined: the card has expired'); end if;
  if price <= 0 then perform refuse(422, 'amount_not_positive', 'A price is more than 0.00'); end if;
  insert into transactions (account_id, amount, description, status)
    values (card.account_id, -price, merchant, 'pending') returning id into charge;
  return charge;
end $$;
`;

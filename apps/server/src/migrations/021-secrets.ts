export default String.raw`
-- Tells the right DATA_KEY from a wrong one, and opens nothing.
create table data_key (
  only_row boolean primary key default true check (only_row),
  fingerprint bytea not null
);

-- A customer has no hash when the bank's directory checks passwords. Earlier secrets are sealed at start-up.
alter table credentials
  alter password_hash drop not null,
  drop constraint credentials_password_hash_check,
  add constraint credentials_password_hash_check check (password_hash ~ '^\$(argon2id|2[aby])\$'),
  add constraint credentials_otp_secret_sealed check (otp_secret like 'v1.%') not valid;
`;

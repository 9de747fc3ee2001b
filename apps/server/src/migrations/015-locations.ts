export default String.raw`
create table locations (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('branch', 'atm')),
  name text not null check (name <> ''),
  address text not null check (address <> ''),
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  hours text not null check (hours <> '')
);
`;

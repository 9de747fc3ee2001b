const limit = (table: string, what: string, most: number, condition = 'true') =>
  `create trigger limit_count after insert on ${table} for each row when (${condition})
    execute function limit_count('${what}', '${most}', '${condition.replace('new.', '')}');`;

export default String.raw`
-- These lists are sent whole, so each has a limit far above real use. Requests that race may pass it by a few rows.
create function limit_count() returns trigger language plpgsql as $$
declare what constant text := tg_argv[0]; most constant int := tg_argv[1]; held int;
begin
  execute format('select count(*) from %I where user_id = $1 and %s', tg_table_name, tg_argv[2]) into held using new.user_id;
  if held > most then
    perform refuse(422, 'too_many_' || replace(what, ' ', '_'),
      format('You can have up to %s %s. Delete one first', to_char(most, 'FM9,999'), what));
  end if;
  return null;
end $$;

${limit('accounts', 'outside accounts', 250, 'new.is_external')}
${limit('tags', 'tags', 2000)}
${limit('tag_rules', 'rules', 2000)}
${limit('balance_alerts', 'alerts', 200)}
${limit('payees', 'payees', 500)}
`;

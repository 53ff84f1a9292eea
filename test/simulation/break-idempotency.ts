/** Makes the scratch database store a resent delivery or ping as a new row, which the audit must report. */
export const BREAK_IDEMPOTENCY_SQL = `
  create function replace_duplicate_id() returns trigger language plpgsql as $$
  declare is_duplicate boolean;
  begin
    execute format('select exists (select from %I where id = $1)', tg_table_name)
      into is_duplicate using new.id;
    if is_duplicate then new.id = gen_random_uuid(); end if;
    return new;
  end $$;

  create trigger break_idempotency before insert on operations
    for each row when (new.kind = 'delivery') execute function replace_duplicate_id();
  create trigger break_idempotency before insert on deliveries
    for each row execute function replace_duplicate_id();
  create trigger break_idempotency before insert on pings
    for each row execute function replace_duplicate_id()`;

-- An aggregate (a rating or a counter) is recomputed from its source rows whenever those rows
-- change, or their user is hidden, restored or deleted. create_aggregate_triggers installs both.
--
-- A refresh function takes parent IDs. It must lock the parents in one statement and recompute in
-- the next: that statement's snapshot then includes every writer that held the lock before.

CREATE FUNCTION refresh_aggregates_of_changed_rows() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  refresh_function text := TG_ARGV[0];
  parent_column text := TG_ARGV[1];
  user_column text := TG_ARGV[2];
  changed_rows text := CASE TG_OP
    WHEN 'INSERT' THEN 'new_rows'
    WHEN 'DELETE' THEN 'old_rows'
    ELSE '(SELECT * FROM old_rows UNION ALL SELECT * FROM new_rows)'
  END;
BEGIN
  -- Serialises with a concurrent change to users.hidden, which cannot see these rows yet.
  EXECUTE format(
    'SELECT FROM users WHERE id IN (SELECT %I FROM %s AS changed) ORDER BY id FOR SHARE',
    user_column, changed_rows);
  EXECUTE format(
    'SELECT %I(ARRAY(SELECT DISTINCT %I FROM %s AS changed))',
    refresh_function, parent_column, changed_rows);
  RETURN NULL;
END $$;

CREATE FUNCTION refresh_aggregates_of_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  refresh_function text := TG_ARGV[0];
  parent_column text := TG_ARGV[1];
  user_column text := TG_ARGV[2];
  source_table text := TG_ARGV[3];
BEGIN
  EXECUTE format(
    'SELECT %I(ARRAY(SELECT DISTINCT %I FROM %I WHERE %I = $1))',
    refresh_function, parent_column, source_table, user_column)
  USING NEW.id;
  RETURN NULL;
END $$;

CREATE PROCEDURE create_aggregate_triggers(
  source_table text, parent_column text, user_column text, refresh_function text
) LANGUAGE plpgsql AS $$
DECLARE
  arguments text := format(
    '%L, %L, %L, %L', refresh_function, parent_column, user_column, source_table);
  event text;
  transition_tables text;
BEGIN
  -- Statement-level triggers recompute each parent once, however many rows a statement changes.
  FOR event, transition_tables IN VALUES
    ('insert', 'NEW TABLE AS new_rows'),
    ('update', 'OLD TABLE AS old_rows NEW TABLE AS new_rows'),
    ('delete', 'OLD TABLE AS old_rows')
  LOOP
    EXECUTE format(
      'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s FOR EACH STATEMENT
       EXECUTE FUNCTION refresh_aggregates_of_changed_rows(%s)',
      refresh_function || '_after_' || event, event, source_table, transition_tables, arguments);
  END LOOP;
  EXECUTE format(
    'CREATE TRIGGER %I AFTER UPDATE OF hidden, deletion_requested_at ON users FOR EACH ROW
     EXECUTE FUNCTION refresh_aggregates_of_user(%s)',
    refresh_function, arguments);
END $$;

-- The export ledger is append-only. Drizzle's schema cannot declare triggers, so they are here.
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The export ledger is append-only: % on % is refused.', TG_OP, TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE FUNCTION refuse_row_in_sealed_batch() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT min(batch) FROM added) <= (SELECT max(number) FROM export_batches) THEN
    RAISE EXCEPTION 'A sealed batch takes no more rows in %.', TG_TABLE_NAME;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON export_batches
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON export_rows
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON export_deliveries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
--> statement-breakpoint
CREATE TRIGGER sealed AFTER INSERT ON export_rows REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_row_in_sealed_batch();
--> statement-breakpoint
CREATE TRIGGER sealed AFTER INSERT ON export_deliveries REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_row_in_sealed_batch();

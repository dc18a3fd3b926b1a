CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE FUNCTION notify_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM pg_notify('device_events', NEW.device_id::text);
  ELSE
    PERFORM pg_notify('device_events', OLD.id::text);
  END IF;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER push_deliveries_notify AFTER INSERT ON push_deliveries
  FOR EACH ROW EXECUTE FUNCTION notify_device();--> statement-breakpoint
CREATE TRIGGER devices_notify AFTER DELETE ON devices
  FOR EACH ROW EXECUTE FUNCTION notify_device();

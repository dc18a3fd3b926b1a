CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gin;
--> statement-breakpoint
-- Two words share a variant when one insertion, deletion, substitution or transposition separates them.
CREATE FUNCTION list_deletion_variants(word text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  variants text[] := ARRAY[word];
BEGIN
  FOR letter_index IN 1..length(word) LOOP
    variants := variants || overlay(word PLACING '' FROM letter_index FOR 1);
  END LOOP;
  RETURN variants;
END
$$;
--> statement-breakpoint
-- RFC 9562: 48 bits of Unix milliseconds, the version, then the variant and random bits of a version 4 UUID.
CREATE FUNCTION generate_uuid_v7() RETURNS uuid LANGUAGE sql VOLATILE PARALLEL SAFE AS $$
  SELECT (
    lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || '7' || right(gen_random_uuid()::text, 21)
  )::uuid
$$;

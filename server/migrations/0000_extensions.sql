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

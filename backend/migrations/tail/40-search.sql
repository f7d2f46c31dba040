-- Text as searches compare it: without case, accents and apostrophes.
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;--> statement-breakpoint
CREATE FUNCTION search_form(text) RETURNS text LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT lower(translate(public.unaccent('public.unaccent', replace($1, '´', '')), '''`', ''))
$$;--> statement-breakpoint
DROP INDEX "users_search";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (
  search_form("first_name" || ' ' || "last_name" || ' ' || coalesce("validated_name", '') || ' ' || "email" || ' ' || "phone")
) STORED;--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate = off);--> statement-breakpoint
CREATE INDEX "identity_documents_search" ON "identity_documents" USING gin (upper(translate("license_number", ' -./_#', '')) gin_trgm_ops) WITH (fastupdate = off);--> statement-breakpoint
CREATE INDEX "bookings_overlong" ON "bookings" ("actual_end_at") WHERE "actual_end_at" - "start_at" > interval '30 days';

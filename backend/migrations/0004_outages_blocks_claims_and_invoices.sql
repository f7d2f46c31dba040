CREATE TABLE "claim_events" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "claim_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"claim_id" text NOT NULL,
	"event" text NOT NULL,
	"amount" bigint NOT NULL,
	"reason" text NOT NULL,
	"by_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "claims_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" text NOT NULL,
	"user_id" text,
	"kind" text NOT NULL,
	"state" text NOT NULL,
	"amount" bigint NOT NULL,
	"with_vat" boolean NOT NULL,
	"photo_keys" text[] NOT NULL,
	"answer_by" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_amount" CHECK ("claims"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "returns_to_inspect" (
	"booking_id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "returns_to_inspect_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"findings" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_looks" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "document_looks_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"staff_id" text,
	"looked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"user_id" text PRIMARY KEY NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"number" integer PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"booking_id" text NOT NULL,
	"claim_id" text,
	"credits" integer,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"operator" jsonb NOT NULL,
	"renter_name" text,
	"company" jsonb,
	"car_model" text NOT NULL,
	"car_plate" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	CONSTRAINT "invoices_add_up" CHECK ("invoices"."subtotal" + "invoices"."tax" = "invoices"."total")
);
--> statement-breakpoint
CREATE TABLE "server_processes" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "server_processes_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"seen_at" timestamp (3) with time zone NOT NULL,
	"failing" jsonb NOT NULL,
	"photo_key_id" text
);
--> statement-breakpoint
CREATE TABLE "service_failures" (
	"service" text PRIMARY KEY NOT NULL,
	"cause" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "heartbeat" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"business_at" timestamp (3) with time zone NOT NULL,
	"real_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outages" (
	"cause" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"ongoing" boolean NOT NULL,
	"restored_at" timestamp (3) with time zone,
	CONSTRAINT "outages_cause_start_at_pk" PRIMARY KEY("cause","start_at")
);
--> statement-breakpoint
CREATE TABLE "waiting_returns" (
	"booking_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_keys" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "car_id" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "car_plate" text;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "car_model" text;--> statement-breakpoint
ALTER TABLE "slots" ADD COLUMN "block_reason" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "former_plates" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "insurance_expiry" date;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "fitness_expiry" date;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "revenue_license_expiry" date;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "warned_expiries" date[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "claim_id" text;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "company" jsonb;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD COLUMN "command_id" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_set_by_staff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_events" ADD CONSTRAINT "claim_events_by_id_users_id_fk" FOREIGN KEY ("by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns_to_inspect" ADD CONSTRAINT "returns_to_inspect_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_looks" ADD CONSTRAINT "document_looks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_looks" ADD CONSTRAINT "document_looks_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_returns" ADD CONSTRAINT "waiting_returns_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claim_events_claim_id_index" ON "claim_events" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "claim_events_by_id_index" ON "claim_events" USING btree ("by_id");--> statement-breakpoint
CREATE INDEX "claims_booking_id_index" ON "claims" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "claims_user_id_index" ON "claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claims_seq_index" ON "claims" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "claims_state_seq_index" ON "claims" USING btree ("state","seq");--> statement-breakpoint
CREATE INDEX "claims_unpaid" ON "claims" USING btree ("user_id") WHERE state in ('open', 'disputed', 'charging', 'due');--> statement-breakpoint
CREATE INDEX "claims_unanswered" ON "claims" USING btree ("answer_by") WHERE "claims"."state" = 'open';--> statement-breakpoint
CREATE INDEX "document_looks_user_id_looked_at_index" ON "document_looks" USING btree ("user_id","looked_at");--> statement-breakpoint
CREATE INDEX "document_looks_staff_id_index" ON "document_looks" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "invoices_booking_id_index" ON "invoices" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "invoices_issued_at_number_index" ON "invoices" USING btree ("issued_at","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_for_each_sale" ON "invoices" USING btree ("booking_id",coalesce("claim_id", '')) WHERE "invoices"."kind" = 'invoice';--> statement-breakpoint
CREATE INDEX "outages_end_at_index" ON "outages" USING btree ("end_at");--> statement-breakpoint
CREATE UNIQUE INDEX "outages_one_pause" ON "outages" USING btree ("cause") WHERE "outages"."cause" = 'restore' and "outages"."ongoing";--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_command_id_lock_commands_id_fk" FOREIGN KEY ("command_id") REFERENCES "public"."lock_commands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staff_actions_command_id_index" ON "staff_actions" USING btree ("command_id");--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_claims_spare_deposit" CHECK ("ledger"."claim_id" is null or "ledger"."kind" in ('charge', 'refund'));--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_damage_asked" CHECK ("ledger"."purpose" <> 'damage' or "ledger"."attempt_id" is not null);--> statement-breakpoint
-- Closed bookings keep the plate and model that their car has today.
UPDATE "bookings" SET "car_plate" = "cars"."plate", "car_model" = "cars"."model" FROM "cars"
WHERE "cars"."id" = "bookings"."car_id" AND "bookings"."status" NOT IN ('confirmed', 'active');--> statement-breakpoint
UPDATE "alerts" SET "car_id" = "cars"."id" FROM "cars"
WHERE "alerts"."kind" IN ('theft', 'opened_late') AND "cars"."id" = split_part("alerts"."subject", ':', 1);--> statement-breakpoint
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
CREATE INDEX "bookings_overlong" ON "bookings" ("actual_end_at") WHERE "actual_end_at" - "start_at" > interval '30 days';--> statement-breakpoint
-- Each stored receipt becomes an invoice as it stands: one that was amended had been sent again under its own number.
INSERT INTO "invoices" ("number", "kind", "booking_id", "issued_at", "operator", "renter_name", "car_model", "car_plate", "start_at", "end_at", "lines", "subtotal", "tax", "total")
SELECT r."number", 'invoice', r."booking_id", r."issued_at", r."operator", r."renter_name", c."model", c."plate", b."start_at", b."end_at", r."lines", r."subtotal", r."tax", r."total"
FROM "receipts" r JOIN "bookings" b ON b."id" = r."booking_id" JOIN "cars" c ON c."id" = b."car_id";--> statement-breakpoint
CREATE TRIGGER "invoices_stay" BEFORE DELETE ON "invoices" FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();--> statement-breakpoint
CREATE TRIGGER "invoices_never_change" BEFORE UPDATE ON "invoices" FOR EACH ROW
WHEN (to_jsonb(NEW) <> to_jsonb(OLD) || '{"renter_name": null, "company": null}') EXECUTE FUNCTION refuse_change();

CREATE TABLE "card_consents" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"attempt_id" text,
	"card" jsonb NOT NULL,
	"terms_version" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "help_reports" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "help_reports_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" text NOT NULL,
	"user_id" text NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"photo_keys" text[] NOT NULL,
	"position" jsonb,
	"made_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outcomes" (
	"id" text PRIMARY KEY NOT NULL,
	"fingerprint" text,
	"sealed" text,
	"mentions" text[] NOT NULL,
	"mismatches" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "bookings_one_active";--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "user_id" text;--> statement-breakpoint
ALTER TABLE "attempts" ADD COLUMN "challenged_step" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "waived" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "free_cancellation_over" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "times_late" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "odometers" jsonb DEFAULT '{"typedStart":null,"typedEnd":null,"carStart":null,"carEnd":null,"carLast":null}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "unlock_failed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "car_replaced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "seats_booked" integer;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "returns_undone" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "told_problem" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "key_hint" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "position_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "fix_id" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "previous_lat" double precision;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "previous_lng" double precision;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "previous_position_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "odometer_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "odometer_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "odometer_left_out" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "fuel_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "ignition" boolean;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "ignition_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "motion" boolean;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "speed_kmh" integer;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "alarms" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "moved_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "parked_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "away_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "suspected_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "theft_signs" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "staff_use" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "locked_by" text;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "starter" text DEFAULT 'free' NOT NULL;--> statement-breakpoint
ALTER TABLE "cars" ADD COLUMN "starter_sent_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "lock_commands" ADD COLUMN "by_staff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "lock_commands" ADD COLUMN "awaits_starter" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "damage_asked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "revision" integer;--> statement-breakpoint
ALTER TABLE "ledger_outcomes" ADD COLUMN "verdict" text;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "bay_note" text;--> statement-breakpoint
ALTER TABLE "card_consents" ADD CONSTRAINT "card_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_reports" ADD CONSTRAINT "help_reports_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "help_reports" ADD CONSTRAINT "help_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "card_consents_user_id_given_at_index" ON "card_consents" USING btree ("user_id","given_at");--> statement-breakpoint
CREATE INDEX "help_reports_booking_id_index" ON "help_reports" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "help_reports_user_id_index" ON "help_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outcomes_created_at_index" ON "outcomes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "outcomes_mentions_index" ON "outcomes" USING gin ("mentions");--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_user_id_index" ON "alerts" USING btree ("user_id") WHERE "alerts"."user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active" ON "bookings" USING btree ("car_id") WHERE "bookings"."status" = 'active' and not "bookings"."odometer_in_doubt";--> statement-breakpoint
UPDATE "inspections" SET "damage_asked" = true WHERE "phase" = 'check_in' OR "damages" <> '[]';--> statement-breakpoint
UPDATE "bookings" SET "unlock_failed" = true WHERE "status" = 'confirmed' AND EXISTS (
  SELECT FROM "lock_commands" c
  WHERE c."booking_id" = "bookings"."id" AND c."car_id" = "bookings"."car_id" AND c."action" = 'unlock' AND c."state" = 'failed'
);--> statement-breakpoint
UPDATE "bookings" SET "told_problem" = 'not_back' WHERE "status" = 'confirmed'
  AND "id" IN (SELECT "subject" FROM "alerts" WHERE "kind" = 'next_renter_at_risk')
  AND "car_id" IN (SELECT "car_id" FROM "bookings" WHERE "status" = 'active');--> statement-breakpoint
-- A stored figure is taken to be as old as its car's last report.
UPDATE "cars" SET "position_at" = "reported_at",
  "odometer_at" = CASE WHEN "odometer" IS NOT NULL THEN "reported_at" END,
  "odometer_since" = CASE WHEN "odometer" IS NOT NULL THEN "reported_at" END,
  "fuel_at" = CASE WHEN "fuel_percent" IS NOT NULL THEN "reported_at" END;--> statement-breakpoint
UPDATE "bookings" b SET "odometers" = b."odometers" || jsonb_build_object(
  'typedStart', coalesce(jsonb_path_query_array(i."corrections", '$[*].odometer ? (@ != null)') -> -1, to_jsonb(i."odometer")),
  'carStart', CASE WHEN i."car_reported" THEN b."km_start" END
) FROM "inspections" i
WHERE i."booking_id" = b."id" AND i."car_id" = b."car_id" AND NOT i."voided" AND i."phase" = 'check_in';--> statement-breakpoint
UPDATE "bookings" b SET "odometers" = b."odometers" || jsonb_build_object(
  'typedEnd', i."odometer", 'carEnd', CASE WHEN i."car_reported" THEN b."km_end" END
) FROM "inspections" i
WHERE i."booking_id" = b."id" AND i."car_id" = b."car_id" AND NOT i."voided" AND i."phase" = 'check_out';--> statement-breakpoint
UPDATE "bookings" SET "odometers" = "odometers" || jsonb_build_object('carStart', "km_start")
WHERE "km_start" IS NOT NULL AND "checked_in_at" IS NULL;--> statement-breakpoint
-- A rental that waits only for its odometer to be settled no longer takes its car.
DELETE FROM "slots" WHERE "booking_id" IN (SELECT "id" FROM "bookings" WHERE "status" = 'active' AND "odometer_in_doubt");--> statement-breakpoint
UPDATE "cars" SET "last_lat" = NULL, "last_lng" = NULL WHERE "last_lat" = 0 AND "last_lng" = 0;

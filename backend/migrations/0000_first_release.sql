CREATE TABLE "alerts" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"booking_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dismissed_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_kind_subject_unique" UNIQUE("kind","subject")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"state" text NOT NULL,
	"intent" jsonb,
	"steps" jsonb NOT NULL,
	"card" jsonb,
	"refusal" jsonb,
	"lapses_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_userId_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "booking_extras" (
	"booking_id" text NOT NULL,
	"extra_id" text NOT NULL,
	"qty" integer NOT NULL,
	"line_total" bigint NOT NULL,
	CONSTRAINT "booking_extras_booking_id_extra_id_pk" PRIMARY KEY("booking_id","extra_id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"car_id" text NOT NULL,
	"station_id" text NOT NULL,
	"protection_plan_id" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"terms" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"quoted_total" bigint NOT NULL,
	"final_total" bigint,
	"balance_due" bigint DEFAULT 0 NOT NULL,
	"payment_id" text,
	"deposit_hold_id" text,
	"deposit_state" text NOT NULL,
	"deposit_due_at" timestamp (3) with time zone,
	"check_in_started_at" timestamp (3) with time zone,
	"checked_in_at" timestamp (3) with time zone,
	"unlocked_at" timestamp (3) with time zone,
	"actual_end_at" timestamp (3) with time zone,
	"checked_out_at" timestamp (3) with time zone,
	"km_start" integer,
	"km_end" integer,
	"excused" boolean DEFAULT false NOT NULL,
	"odometer_in_doubt" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bookings_period" CHECK ("bookings"."start_at" < "bookings"."end_at")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" text PRIMARY KEY NOT NULL,
	"car_id" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"booking_id" text
);
--> statement-breakpoint
CREATE TABLE "cars" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cars_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	"station_id" text NOT NULL,
	"plate" text NOT NULL,
	"model" text NOT NULL,
	"seats" integer NOT NULL,
	"transmission" text NOT NULL,
	"fuel" text NOT NULL,
	"photo_key" text,
	"hourly_rate" bigint NOT NULL,
	"daily_rate" bigint NOT NULL,
	"km_per_day_included" integer NOT NULL,
	"extra_km_rate" bigint NOT NULL,
	"device_id" text NOT NULL,
	"in_maintenance" boolean DEFAULT false NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"odometer" integer,
	"fuel_percent" integer,
	"locked" boolean DEFAULT true NOT NULL,
	"reported_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "extras" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "extras_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"unit_price" bigint NOT NULL,
	"per_day" boolean NOT NULL,
	"max_qty" integer NOT NULL,
	"km_per_unit" integer
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"date" date PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "protection_plans" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "protection_plans_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"deductible" bigint NOT NULL,
	"price_per_day" bigint NOT NULL,
	"deposit" bigint,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stations_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"archived" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"return_radius_m" integer DEFAULT 100 NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity_documents" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"submission_id" text NOT NULL,
	"kind" text NOT NULL,
	"image_key" text NOT NULL,
	"license_number" text,
	"license_expiry" date,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "submissions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"approved" boolean,
	"reason" text,
	"decided_by" text,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"purpose" text NOT NULL,
	"amount" bigint NOT NULL,
	"booking_id" text NOT NULL,
	"attempt_id" text,
	"parent_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_outcomes" (
	"movement_id" text PRIMARY KEY NOT NULL,
	"succeeded" boolean NOT NULL,
	"message" text,
	"settled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unsettled" (
	"id" text PRIMARY KEY NOT NULL,
	"booking_id" text NOT NULL,
	"attempt_id" text,
	"instruction" jsonb NOT NULL,
	"turn" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"sent_at" timestamp (3) with time zone,
	"challenge_page" text
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "outbox_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"letter" jsonb,
	"push" jsonb,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone DEFAULT 'epoch',
	"leased_until" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"booking_id" text PRIMARY KEY NOT NULL,
	"number" integer NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"operator" jsonb NOT NULL,
	"renter_name" text,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"tax" bigint NOT NULL,
	"total" bigint NOT NULL,
	"refunds" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "receipts_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "serials" (
	"name" text PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "car_replies" (
	"car_id" text NOT NULL,
	"reply_id" text NOT NULL,
	"text" text NOT NULL,
	"moved" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "car_replies_car_id_reply_id_pk" PRIMARY KEY("car_id","reply_id")
);
--> statement-breakpoint
CREATE TABLE "command_senders" (
	"command_id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"position" jsonb
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "inspections_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" text NOT NULL,
	"car_id" text NOT NULL,
	"phase" text NOT NULL,
	"photo_keys" text[] NOT NULL,
	"fuel_percent" integer NOT NULL,
	"odometer" integer NOT NULL,
	"damages" jsonb NOT NULL,
	"corrections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"car_reported" boolean DEFAULT false NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lock_commands" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "lock_commands_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"booking_id" text,
	"car_id" text NOT NULL,
	"action" text NOT NULL,
	"state" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"automatic" boolean DEFAULT false NOT NULL,
	"may_arrive" boolean DEFAULT true NOT NULL,
	"outcome" text,
	"answered_at" timestamp (3) with time zone,
	"ask_at" timestamp (3) with time zone,
	"times_asked" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "owed_locks" (
	"car_id" text PRIMARY KEY NOT NULL,
	"booking_id" text,
	"on_closing" boolean NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"booking_id" text NOT NULL,
	"kind" text NOT NULL,
	"about" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminders_booking_id_kind_about_pk" PRIMARY KEY("booking_id","kind","about")
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "staff_actions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"reason" text NOT NULL,
	"staff_id" text,
	"booking_id" text,
	"user_id" text,
	"status_before" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stray_photos" (
	"image_key" text PRIMARY KEY NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"image_key" text PRIMARY KEY NOT NULL,
	"owner_id" text,
	"used_as" text,
	"advice" text,
	"fingerprint" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "uploads_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "push_tokens_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"id" text PRIMARY KEY NOT NULL,
	"lapses" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"phone" text NOT NULL,
	"birth_date" date NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone,
	"reviewed_at" timestamp (3) with time zone,
	"renewing" boolean DEFAULT false NOT NULL,
	"license_expiry" date,
	"validated_name" text,
	"payment_customer_id" text,
	"card" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_extras" ADD CONSTRAINT "booking_extras_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_extras" ADD CONSTRAINT "booking_extras_extra_id_extras_id_fk" FOREIGN KEY ("extra_id") REFERENCES "public"."extras"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_protection_plan_id_protection_plans_id_fk" FOREIGN KEY ("protection_plan_id") REFERENCES "public"."protection_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cars" ADD CONSTRAINT "cars_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_documents" ADD CONSTRAINT "identity_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identity_documents" ADD CONSTRAINT "identity_documents_submission_id_submissions_id_fk" FOREIGN KEY ("submission_id") REFERENCES "public"."submissions"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_outcomes" ADD CONSTRAINT "ledger_outcomes_movement_id_ledger_id_fk" FOREIGN KEY ("movement_id") REFERENCES "public"."ledger"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unsettled" ADD CONSTRAINT "unsettled_id_ledger_id_fk" FOREIGN KEY ("id") REFERENCES "public"."ledger"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_push_token_push_tokens_token_fk" FOREIGN KEY ("push_token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_token_push_tokens_token_fk" FOREIGN KEY ("token") REFERENCES "public"."push_tokens"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "car_replies" ADD CONSTRAINT "car_replies_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "command_senders" ADD CONSTRAINT "command_senders_command_id_lock_commands_id_fk" FOREIGN KEY ("command_id") REFERENCES "public"."lock_commands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "command_senders" ADD CONSTRAINT "command_senders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lock_commands" ADD CONSTRAINT "lock_commands_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lock_commands" ADD CONSTRAINT "lock_commands_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owed_locks" ADD CONSTRAINT "owed_locks_car_id_cars_id_fk" FOREIGN KEY ("car_id") REFERENCES "public"."cars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owed_locks" ADD CONSTRAINT "owed_locks_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_open" ON "alerts" USING btree ("seq") WHERE "alerts"."dismissed_at" is null;--> statement-breakpoint
CREATE INDEX "attempts_open" ON "attempts" USING btree ("user_id") WHERE state in ('running', 'challenge');--> statement-breakpoint
CREATE INDEX "bookings_user_id_start_at_id_index" ON "bookings" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_car_id_start_at_id_index" ON "bookings" USING btree ("car_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_start_at_id_index" ON "bookings" USING btree ("start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_confirmed" ON "bookings" USING btree ("start_at") WHERE "bookings"."status" = 'confirmed';--> statement-breakpoint
CREATE INDEX "bookings_open" ON "bookings" USING btree ("start_at","id") WHERE "bookings"."status" = 'confirmed' or "bookings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "bookings_owing" ON "bookings" USING btree ("user_id") WHERE "bookings"."balance_due" > 0;--> statement-breakpoint
CREATE INDEX "bookings_deposit_due" ON "bookings" USING btree ("deposit_due_at") WHERE "bookings"."deposit_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active" ON "bookings" USING btree ("car_id") WHERE "bookings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "slots_booking_id_index" ON "slots" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "slots_car_id_end_at_start_at_index" ON "slots" USING btree ("car_id","end_at","start_at");--> statement-breakpoint
CREATE INDEX "cars_station_id_seq_index" ON "cars" USING btree ("station_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "cars_plate" ON "cars" USING btree (regexp_replace("plate", '[ -]', '', 'g')) WHERE not "cars"."archived";--> statement-breakpoint
CREATE UNIQUE INDEX "cars_deviceId" ON "cars" USING btree ("device_id") WHERE not "cars"."archived";--> statement-breakpoint
CREATE INDEX "identity_documents_user_id_index" ON "identity_documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identity_documents_submission_id_index" ON "identity_documents" USING btree ("submission_id");--> statement-breakpoint
CREATE INDEX "identity_documents_license" ON "identity_documents" USING btree (upper(translate("license_number", ' -./_#', '')));--> statement-breakpoint
CREATE INDEX "submissions_user_id_seq_index" ON "submissions" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "submissions_decided_by_index" ON "submissions" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "submissions_queue" ON "submissions" USING btree ("submitted_at","seq") WHERE "submissions"."approved" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "submissions_one_waiting" ON "submissions" USING btree ("user_id") WHERE "submissions"."approved" is null;--> statement-breakpoint
CREATE INDEX "ledger_booking_id_index" ON "ledger" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "ledger_created_at_seq_index" ON "ledger" USING btree ("created_at","seq");--> statement-breakpoint
CREATE INDEX "unsettled_booking_id_index" ON "unsettled" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "unsettled_due_at_index" ON "unsettled" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "outbox_user_id_index" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outbox_push_token_index" ON "outbox" USING btree ("push_token") WHERE "outbox"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "outbox_mail_due" ON "outbox" USING btree ("due_at","seq") WHERE "outbox"."letter" is not null;--> statement-breakpoint
CREATE INDEX "outbox_push_due" ON "outbox" USING btree ("due_at","seq") WHERE "outbox"."push" is not null;--> statement-breakpoint
CREATE INDEX "outbox_failed" ON "outbox" USING btree ("seq") WHERE "outbox"."last_error" is not null;--> statement-breakpoint
CREATE INDEX "outbox_given_up" ON "outbox" USING btree ("created_at") WHERE "outbox"."due_at" is null;--> statement-breakpoint
CREATE INDEX "push_tickets_due_at_index" ON "push_tickets" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "push_tickets_token_index" ON "push_tickets" USING btree ("token");--> statement-breakpoint
CREATE INDEX "car_replies_car_id_at_index" ON "car_replies" USING btree ("car_id","at");--> statement-breakpoint
CREATE INDEX "command_senders_user_id_index" ON "command_senders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inspections_booking_id_index" ON "inspections" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "inspections_with_damage" ON "inspections" USING btree ("car_id","seq") WHERE "inspections"."damages" <> '[]' or "inspections"."corrections" <> '[]';--> statement-breakpoint
CREATE INDEX "lock_commands_booking_id_index" ON "lock_commands" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "lock_commands_car_id_seq_index" ON "lock_commands" USING btree ("car_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "lock_commands_one_in_flight" ON "lock_commands" USING btree ("car_id") WHERE "lock_commands"."state" = 'sent';--> statement-breakpoint
CREATE INDEX "lock_commands_to_ask" ON "lock_commands" USING btree ("ask_at") WHERE "lock_commands"."ask_at" is not null;--> statement-breakpoint
CREATE INDEX "staff_actions_booking_id_index" ON "staff_actions" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "staff_actions_user_id_index" ON "staff_actions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "staff_actions_staff_id_index" ON "staff_actions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "stray_photos_remove_at_index" ON "stray_photos" USING btree ("remove_at");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_used_as_index" ON "uploads" USING btree ("owner_id","used_as");--> statement-breakpoint
CREATE INDEX "uploads_unattached" ON "uploads" USING btree ("created_at") WHERE "uploads"."used_as" is null;--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tallies_expires_at_index" ON "tallies" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("role");--> statement-breakpoint
-- Written by hand from here on: Drizzle cannot express these.
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_no_overlap" EXCLUDE USING gist ("car_id" WITH =, tstzrange("start_at", "end_at") WITH &&);--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;--> statement-breakpoint
CREATE TRIGGER "ledger_append_only" BEFORE UPDATE OR DELETE ON "ledger" FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();--> statement-breakpoint
CREATE TRIGGER "ledger_outcomes_append_only" BEFORE UPDATE OR DELETE ON "ledger_outcomes" FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin (("first_name" || ' ' || "last_name" || ' ' || "email" || ' ' || "phone") gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE "email_codes" (
	"user_id" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"user_id" text NOT NULL,
	"digest" text NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "installs_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "installs_user_id_digest_pk" PRIMARY KEY("user_id","digest")
);
--> statement-breakpoint
CREATE TABLE "acceptances" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "acceptances_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" text NOT NULL,
	"occasion" text NOT NULL,
	"page" text NOT NULL,
	"version" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "page_versions" (
	"page" text NOT NULL,
	"version" text NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "page_versions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"html" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "page_versions_page_version_pk" PRIMARY KEY("page","version")
);
--> statement-breakpoint
CREATE TABLE "suspended_licenses" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD COLUMN "terms_version" text;--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "address" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "second_step_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "totp_seed" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "totp_last_step" bigint;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "review_by" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "reminded_of_expiry" date;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installs" ADD CONSTRAINT "installs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acceptances" ADD CONSTRAINT "acceptances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "acceptances_user_id_index" ON "acceptances" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_license_expiry_index" ON "users" USING btree ("license_expiry");--> statement-breakpoint
-- The operator gave the addresses of staff. No renter has confirmed theirs yet.
UPDATE "users" SET "email_confirmed" = true WHERE "role" <> 'renter';--> statement-breakpoint
-- Until now the review's deadline was worked out at each reading. This stores what that reading gives today.
UPDATE "users" SET "review_by" = CASE
	WHEN NOT "sent"."on_working_day" THEN "sent"."day_later"
	WHEN "sent"."local"::time < '16:00' THEN "sent"."closing"
	WHEN "sent"."before_working_day" THEN least("sent"."closing" + interval '24 hours', "sent"."day_later")
	ELSE "sent"."day_later"
END
FROM (
	SELECT "id", "local",
		"submitted_at" + interval '24 hours' AS "day_later",
		("local"::date + time '17:00') AT TIME ZONE interval '-4 hours' AS "closing",
		extract(isodow FROM "local") <= 5
			AND "local"::date NOT IN (SELECT "date" FROM "holidays") AS "on_working_day",
		extract(isodow FROM "local"::date + 1) <= 5
			AND "local"::date + 1 NOT IN (SELECT "date" FROM "holidays") AS "before_working_day"
	FROM "users", LATERAL (SELECT "submitted_at" AT TIME ZONE interval '-4 hours' AS "local") "guyana"
	WHERE "id" IN (SELECT "user_id" FROM "submissions" WHERE "approved" IS NULL)
) "sent"
WHERE "users"."id" = "sent"."id";

-- Closed bookings keep the plate and model that their car has today.
UPDATE "bookings" SET "car_plate" = "cars"."plate", "car_model" = "cars"."model" FROM "cars"
WHERE "cars"."id" = "bookings"."car_id" AND "bookings"."status" NOT IN ('confirmed', 'active');--> statement-breakpoint
UPDATE "alerts" SET "car_id" = "cars"."id" FROM "cars"
WHERE "alerts"."kind" IN ('theft', 'opened_late') AND "cars"."id" = split_part("alerts"."subject", ':', 1);

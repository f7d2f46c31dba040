-- Each stored receipt becomes an invoice as it stands: one that was amended had been sent again under its own number.
INSERT INTO "invoices" ("number", "kind", "booking_id", "issued_at", "operator", "renter_name", "car_model", "car_plate", "start_at", "end_at", "lines", "subtotal", "tax", "total")
SELECT r."number", 'invoice', r."booking_id", r."issued_at", r."operator", r."renter_name", c."model", c."plate", b."start_at", b."end_at", r."lines", r."subtotal", r."tax", r."total"
FROM "receipts" r JOIN "bookings" b ON b."id" = r."booking_id" JOIN "cars" c ON c."id" = b."car_id";--> statement-breakpoint
CREATE TRIGGER "invoices_stay" BEFORE DELETE ON "invoices" FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();--> statement-breakpoint
CREATE TRIGGER "invoices_never_change" BEFORE UPDATE ON "invoices" FOR EACH ROW
WHEN (to_jsonb(NEW) <> to_jsonb(OLD) || '{"renter_name": null, "company": null}') EXECUTE FUNCTION refuse_change();

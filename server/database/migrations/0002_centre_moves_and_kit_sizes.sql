ALTER TABLE "bookings" ADD COLUMN "centre_move" jsonb;--> statement-breakpoint
ALTER TABLE "gear_order_lines" ADD COLUMN "size_in_doubt" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "gear_orders" ADD COLUMN "moved_by_centre" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "packages" SET "active" = false WHERE "site_id" IN (SELECT "id" FROM "sites" WHERE "status" = 'archived');

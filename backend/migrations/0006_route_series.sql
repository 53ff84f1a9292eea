ALTER TABLE "routes" ADD COLUMN "series_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
CREATE INDEX "routes_series" ON "routes" USING btree ("series_id","date");
ALTER TABLE "operations" DROP CONSTRAINT "operations_state";--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "former_stops" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "operations" ADD CONSTRAINT "operations_state" CHECK ("operations"."state" in ('applied', 'held', 'dismissed', 'replaced'));
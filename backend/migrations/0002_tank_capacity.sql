ALTER TABLE "tanks" ADD COLUMN "max_lbs_by_hand" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tanks" ADD COLUMN "chart_row_count" integer DEFAULT 0 NOT NULL;
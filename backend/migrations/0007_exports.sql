CREATE TABLE "export_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"time_zone" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"row_count" integer NOT NULL,
	"total_lbs" bigint NOT NULL,
	"ticket_count" integer NOT NULL,
	"late_count" integer NOT NULL,
	"correction_count" integer NOT NULL,
	"producer_count" integer NOT NULL,
	"delivery_row_count" integer NOT NULL,
	"delivery_lbs" bigint NOT NULL,
	CONSTRAINT "export_batches_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "export_deliveries" (
	"batch" integer NOT NULL,
	"line" integer NOT NULL,
	"version" uuid NOT NULL,
	"load_id" uuid NOT NULL,
	"lbs" integer NOT NULL,
	"earlier_batch" integer,
	"hauler" text NOT NULL,
	"truck" text NOT NULL,
	"edit_reason" text,
	"kind" text NOT NULL,
	"delivery_id" uuid NOT NULL,
	"plant" text NOT NULL,
	"unload_date" text NOT NULL,
	"unload_time" text NOT NULL,
	"unloaded_at_utc" text NOT NULL,
	"scale_lbs" integer NOT NULL,
	"gross_lbs" integer,
	"tare_lbs" integer,
	CONSTRAINT "export_deliveries_batch_line_pk" PRIMARY KEY("batch","line"),
	CONSTRAINT "export_deliveries_kind" CHECK ("export_deliveries"."kind" in ('delivery', 'repeat', 'reversal', 'replacement'))
);
--> statement-breakpoint
CREATE TABLE "export_rows" (
	"batch" integer NOT NULL,
	"line" integer NOT NULL,
	"version" uuid NOT NULL,
	"load_id" uuid NOT NULL,
	"lbs" integer NOT NULL,
	"earlier_batch" integer,
	"hauler" text NOT NULL,
	"truck" text NOT NULL,
	"edit_reason" text,
	"kind" text NOT NULL,
	"ticket_id" uuid NOT NULL,
	"producer_id" uuid NOT NULL,
	"producer_no" text NOT NULL,
	"producer_name" text NOT NULL,
	"tank" text NOT NULL,
	"pickup_date" text NOT NULL,
	"pickup_time" text NOT NULL,
	"picked_at_utc" text NOT NULL,
	"reading" numeric NOT NULL,
	"end_reading" numeric,
	"temp_c" numeric NOT NULL,
	"sample" text,
	"hauler_licence" text,
	"plants" text,
	"note" text,
	CONSTRAINT "export_rows_batch_line_pk" PRIMARY KEY("batch","line"),
	CONSTRAINT "export_rows_kind" CHECK ("export_rows"."kind" in ('ticket', 'late', 'reversal', 'replacement'))
);
--> statement-breakpoint
ALTER TABLE "export_batches" ADD CONSTRAINT "export_batches_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "export_deliveries_once" ON "export_deliveries" USING btree ("delivery_id","version",("kind" = 'reversal')) WHERE "export_deliveries"."kind" <> 'repeat';--> statement-breakpoint
CREATE UNIQUE INDEX "export_rows_once" ON "export_rows" USING btree ("ticket_id","version",("kind" = 'reversal'));--> statement-breakpoint
CREATE INDEX "tickets_flagged" ON "tickets" USING btree ("review_state","picked_at") WHERE "tickets"."flags" <> '{}' and "tickets"."review_state" <> 'exported';
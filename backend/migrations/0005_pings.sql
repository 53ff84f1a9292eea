CREATE TABLE "markers" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"marker" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed" double precision,
	"at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pings_shift_id_id_pk" PRIMARY KEY("shift_id","id")
);
--> statement-breakpoint
ALTER TABLE "markers" ADD CONSTRAINT "markers_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pings" ADD CONSTRAINT "pings_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pings_received" ON "pings" USING brin ("received_at");
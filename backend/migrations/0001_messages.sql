CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"broadcast_id" uuid,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"position" bigint NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_users_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE INDEX "messages_feed" ON "messages" USING btree ("stamp","id");--> statement-breakpoint
CREATE INDEX "messages_thread_feed" ON "messages" USING btree ("conversation_id","stamp","id");--> statement-breakpoint
CREATE INDEX "messages_unread_by_office" ON "messages" USING btree ("conversation_id") WHERE "messages"."read_at" is null and "messages"."sender_id" = "messages"."conversation_id";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_broadcast" ON "messages" USING btree ("broadcast_id","conversation_id") WHERE "messages"."broadcast_id" is not null;
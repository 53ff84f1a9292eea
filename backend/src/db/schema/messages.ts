import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { users } from "./accounts";

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The hauler whose thread this is. */
    conversationId: uuid()
      .notNull()
      .references(() => users.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Shared by the copies of a message to everyone on shift. */
    broadcastId: uuid(),
    body: text().notNull(),
    sentAt: instant().notNull(),
    receivedAt: instant().notNull(),
    readAt: instant(),
    /** The feed's stamp at arrival, which orders the thread. */
    position: bigint({ mode: "number" }).notNull(),
    /** The feed's stamp at the last change: arrival, then reading. */
    stamp: bigint({ mode: "number" }).notNull(),
  },
  (t) => [
    uniqueIndex("messages_thread").on(t.conversationId, t.position),
    index("messages_feed").on(t.stamp, t.id),
    index("messages_thread_feed").on(t.conversationId, t.stamp, t.id),
    index("messages_unread_by_office")
      .on(t.conversationId)
      .where(sql`${t.readAt} is null and ${t.senderId} = ${t.conversationId}`),
    uniqueIndex("messages_broadcast")
      .on(t.broadcastId, t.conversationId)
      .where(sql`${t.broadcastId} is not null`),
  ],
);

import type { Conversation } from "@milkshed/domain/endpoints/messages";
import { and, desc, eq, isNotNull, or, sql } from "drizzle-orm";
import type { Queryable } from "../db/database";
import { users } from "../db/schema/accounts";
import { messages } from "../db/schema/messages";
import { isOnShift, messageFields, unreadByOffice } from "./rows";

const isActiveHauler = sql<boolean>`(${users.active} and ${users.role} = 'hauler')`;

/** Every active hauler, and each former one who has a thread. */
export function conversations(db: Queryable): Promise<Conversation[]> {
  const inThread = eq(messages.conversationId, users.id);
  const lastId = db
    .select({ id: messages.id })
    .from(messages)
    .where(inThread)
    .orderBy(desc(messages.position))
    .limit(1);
  return db
    .select({
      id: users.id,
      name: users.name,
      active: isActiveHauler,
      onShift: isOnShift,
      unread: db.$count(messages, and(inThread, unreadByOffice)),
      last: messageFields,
    })
    .from(users)
    .leftJoin(messages, eq(messages.id, lastId))
    .where(or(isActiveHauler, isNotNull(messages.id)))
    .orderBy(sql`${messages.position} desc nulls last`, users.name);
}

export async function countUnread(db: Queryable): Promise<number> {
  return db.$count(messages, unreadByOffice);
}

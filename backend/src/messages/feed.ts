import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import type {
  pullMessages,
  ThreadPage,
} from "@milkshed/domain/endpoints/messages";
import { Refusal } from "@milkshed/domain/refusals";
import { THREAD_PAGE_SIZE } from "@milkshed/domain/threads";
import * as value from "@milkshed/domain/values";
import { and, desc, eq, lt, max, sql } from "drizzle-orm";
import * as z from "zod";
import { type Database, only, readTogether } from "../db/database";
import { messages } from "../db/schema/messages";
import type { Actor } from "../http/context";
import { messageFields, unreadByOffice } from "./rows";

const FEED_PAGE_SIZE = 200;
const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

// Many rows can share a stamp, so a cursor names the row too.
const cursorParts = z.tuple([z.coerce.number().int(), value.id]);
const cursorAfter = (stamp: number, id = LAST_ID): string => `${stamp}_${id}`;

function readCursor(cursor: string): [stamp: number, id: string] {
  const { data } = cursorParts.safeParse(cursor.split("_"));
  if (data) return data;
  throw new Refusal("invalid", {
    message: "This is not a cursor that the server gave out.",
    field: "since",
  });
}

/** The actor's messages that arrived or were read after the cursor. */
export async function messagesSince(
  db: Database,
  actor: Actor,
  since: string | undefined,
): Promise<ReplyOf<typeof pullMessages>> {
  const cursor = since || cursorAfter(0);
  const [stamp, id] = readCursor(cursor);
  const rows = await db
    .select({ ...messageFields, stamp: messages.stamp })
    .from(messages)
    .where(
      and(
        actor.role === "hauler"
          ? eq(messages.conversationId, actor.id)
          : undefined,
        sql`(${messages.stamp}, ${messages.id}) > (${stamp}, ${id})`,
      ),
    )
    .orderBy(messages.stamp, messages.id)
    .limit(FEED_PAGE_SIZE + 1);
  const page = rows.slice(0, FEED_PAGE_SIZE);
  const last = page.at(-1);
  return {
    messages: page,
    cursor: last ? cursorAfter(last.stamp, last.id) : cursor,
    more: rows.length > page.length,
  };
}

/** A page of one thread, with the feed's cursor at the same instant. */
export function threadPage(
  db: Database,
  conversationId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<ThreadPage> {
  const inThread = eq(messages.conversationId, conversationId);
  return readTogether(db, async (tx) => {
    const rows = await tx
      .select(messageFields)
      .from(messages)
      .where(and(inThread, lt(messages.position, before)))
      .orderBy(desc(messages.position))
      .limit(THREAD_PAGE_SIZE + 1);
    const page = rows.slice(0, THREAD_PAGE_SIZE).reverse();
    const isEarlier = lt(messages.position, page[0]?.position ?? 0);
    const unread = await tx.$count(
      messages,
      and(inThread, isEarlier, unreadByOffice),
    );
    const { stamp } = only(
      await tx.select({ stamp: max(messages.stamp) }).from(messages),
    );
    return {
      messages: page,
      hasEarlier: rows.length > page.length,
      unreadEarlier: unread > 0,
      cursor: cursorAfter(stamp ?? 0),
    };
  });
}

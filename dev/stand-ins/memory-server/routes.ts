import type {
  Endpoint,
  ParsedOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import {
  getThreadPage,
  markMessagesRead,
  pullMessages,
  sendMessage,
} from "@milkshed/domain/endpoints/messages";
import { reconcileOperations } from "@milkshed/domain/endpoints/recovery";
import { byId as withId } from "@milkshed/domain/endpoints/shapes";
import {
  getChart,
  getSnapshot,
  handOver,
  type Masters,
  pullMasters,
  pullTodaysMasters,
  sendPings,
  syncEndpoint,
} from "@milkshed/domain/endpoints/sync";
import {
  type Operation,
  operationKinds,
  readOperation,
} from "@milkshed/domain/operations";
import type { Message } from "@milkshed/domain/records/message";
import { pingSchema } from "@milkshed/domain/records/ping";
import type { User } from "@milkshed/domain/records/user";
import { Refusal } from "@milkshed/domain/refusals";
import { byId } from "@/sync/fold";
import { createHauls } from "./hauls";

export type Serve = <E extends Endpoint>(
  endpoint: E,
  handler: (input: ParsedOf<E> & { user: User }) => ReplyOf<E>,
) => void;

export function serveHauls(serve: Serve, masters: Masters): void {
  const hauls = createHauls(masters);
  for (const kind of operationKinds)
    serve(syncEndpoint(kind), ({ user, body }) =>
      hauls.receive(user, { kind, body } as Operation),
    );

  serve(getSnapshot, ({ user }) => hauls.snapshot(user));

  serve(reconcileOperations, ({ body }) => ({
    missingIds: body.ids.filter((id) => !hauls.hasOperation(id)),
  }));

  serve(handOver, ({ body }) => {
    const operation = readOperation(body);
    if (operation)
      hauls.hold(body.authorId, operation, new Refusal("handed_over"));
    return { id: body.id };
  });

  serve(sendPings, ({ user, body }) => {
    const reply: ReplyOf<typeof sendPings> = { taken: [], refused: [] };
    for (const item of body) {
      const id = withId.safeParse(item).data?.id;
      const ping = pingSchema.safeParse(item).data;
      const haulerId = ping && hauls.haulerOf(ping.shiftId);
      const waitsForShift = ping && !haulerId;
      if (id && !waitsForShift)
        reply[haulerId === user.id ? "taken" : "refused"].push(id);
    }
    return reply;
  });
}

/** The masters never change here, so the feed is one page long. */
export function serveMasters(serve: Serve, masters: Masters): void {
  const none: Masters = {
    producers: [],
    tanks: [],
    plants: [],
    trucks: [],
    routes: [],
  };
  const createdAt = new Date().toISOString();

  serve(pullTodaysMasters, () => masters);
  serve(pullMasters, ({ query }) => ({
    ...(query.since ? none : masters),
    cursor: "end",
    more: false,
    remaining: 0,
  }));
  serve(getChart, ({ params: { id } }) => {
    const tank = masters.tanks.find(({ chartId }) => chartId === id);
    if (!tank) throw new Refusal("not_found");
    return { id, tankId: tank.id, version: 1, rows: tank.chart, createdAt };
  });
}

export function serveMessages(serve: Serve): void {
  const messages: Message[] = [];
  const threadOf = (user: User, since = 0) => ({
    messages: messages
      .slice(since)
      .filter(({ conversationId }) => conversationId === user.id),
    cursor: String(messages.length),
  });

  serve(sendMessage, ({ user, body }) => {
    const message = byId(messages, body.id) ?? {
      ...body,
      senderId: user.id,
      senderName: user.name,
      readAt: null,
      position: messages.length + 1,
    };
    if (message.conversationId !== user.id) throw new Refusal("not_allowed");
    if (!messages.includes(message)) messages.push(message);
    return message;
  });
  serve(pullMessages, ({ user, query }) => ({
    ...threadOf(user, Number(query.since ?? 0)),
    more: false,
  }));
  serve(getThreadPage, ({ user }) => ({
    ...threadOf(user),
    hasEarlier: false,
  }));
  // Only the office's messages can be marked, and there is no office here.
  serve(markMessagesRead, () => ({}));
}

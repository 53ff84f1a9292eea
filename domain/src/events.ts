import type { Message, MessageInput } from "./records/message";
import type { SkipReason } from "./stops";

/** What a `changed` nudge is about. Clients fetch that subject again. */
export type Topic =
  | "masters"
  | "routes"
  | "loads"
  | "tickets"
  | "held"
  | "fleet"
  | "exports"
  | "messages";

/** The frames that the server sends on the socket, by type. */
export interface ServerEvents {
  "message.new": Message;
  "message.read": { ids: string[]; conversationId: string; readAt: string };
  "ticket.rejected": { ticketId: string; reason: string };
  "location.update": { shiftId: string; lat: number; lng: number; at: string };
  "stop.skipped": {
    haulerName: string;
    producerName: string;
    reason: SkipReason;
  };
  changed: { topics: Topic[] };
  heartbeat: Record<string, never>;
}

/** The frames that a client sends. */
export interface ClientEvents {
  "message.send": MessageInput;
  "message.read": { ids: string[] };
}

type Frame<Events> = {
  [Type in keyof Events]: { type: Type; data: Events[Type] };
}[keyof Events];

export type ServerFrame = Frame<ServerEvents>;
export type ClientFrame = Frame<ClientEvents>;

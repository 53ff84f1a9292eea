import type { HeldItem } from "@milkshed/domain/endpoints/held";
import type { Ticket, TicketEntry } from "@milkshed/domain/records/ticket";

/** What the office opened the editor for. Without `roomLbs`, only the server checks the truck's capacity. */
export type TicketTask = { roomLbs?: number } & (
  | { kind: "edit"; ticket: Omit<Ticket, "syncState"> }
  | { kind: "held"; item: HeldItem }
  | { kind: "paper"; loadId: string; day?: string; producerId?: string }
);

/** The version of a ticket that a correction starts from. */
export interface TicketVersion {
  ticketId: string;
  version: string;
  entry: TicketEntry | null;
}

export function getTicketVersion(task: TicketTask): TicketVersion | undefined {
  if (task.kind === "paper") return undefined;
  return task.kind === "edit"
    ? {
        ticketId: task.ticket.id,
        version: task.ticket.version,
        entry: task.ticket,
      }
    : {
        ticketId: task.item.subjectId,
        version: task.item.id,
        entry: task.item.ticket,
      };
}

import {
  approveTickets,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { useWrite } from "@/hooks/useWrite";

interface Decisions {
  approve(seen: readonly Ticket[]): Promise<unknown>;
  reject(seen: Ticket, reason: string): Promise<unknown>;
  makeVoid(seen: Ticket, reason: string): Promise<unknown>;
}

/** Each takes tickets as the reviewer saw them, and fails if they have changed since. */
export function useDecisions(): Decisions {
  const write = useWrite("tickets", "loads");
  const sendOperation = useOfficeOperation();
  return {
    approve: (seen) =>
      write(approveTickets, {
        body: {
          ids: seen.map(({ id }) => id),
          versions: seen.map(({ version }) => version),
          flags: Object.fromEntries(seen.map(({ id, flags }) => [id, flags])),
          evenIfRejected: seen.every(
            ({ reviewState }) => reviewState === "rejected",
          ),
        },
      }),
    reject: ({ id, version }, reason) =>
      write(rejectTicket, { params: { id }, body: { reason, version } }),
    makeVoid: ({ id, version }, reason) =>
      sendOperation("ticketRevision", {
        ticketId: id,
        baseVersion: version,
        entry: null,
        reason,
      }),
  };
}

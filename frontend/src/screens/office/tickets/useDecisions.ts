import {
  approveTickets,
  rejectTicket,
} from "@milkshed/domain/endpoints/review";
import { officeEndpoint } from "@milkshed/domain/endpoints/sync";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { randomUUID } from "expo-crypto";
import { useRuntime } from "@/hooks/useRuntime";
import { useRefresh } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import type { CallServer } from "@/services/server";

/** Calls the server and then refreshes the lists, also after a refusal, which means that they were out of date. */
export function useReviewCall(): CallServer {
  const call = useCall();
  const refresh = useRefresh();
  return (endpoint, input) =>
    call(endpoint, input).finally(
      () => void refresh("tickets", "held", "loads"),
    );
}

interface Decisions {
  approve(seen: readonly Ticket[]): Promise<unknown>;
  reject(seen: Ticket, reason: string): Promise<unknown>;
  makeVoid(seen: Ticket, reason: string): Promise<unknown>;
}

/** Each takes tickets as the reviewer saw them, and fails if they have changed since. */
export function useDecisions(): Decisions {
  const call = useReviewCall();
  const { services } = useRuntime();
  return {
    approve: (seen) =>
      call(approveTickets, {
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
      call(rejectTicket, { params: { id }, body: { reason, version } }),
    makeVoid: ({ id, version }, reason) =>
      call(officeEndpoint("ticketRevision"), {
        body: {
          id: randomUUID(),
          ticketId: id,
          baseVersion: version,
          entry: null,
          reason,
          at: new Date(services.now()).toISOString(),
        },
      }),
  };
}

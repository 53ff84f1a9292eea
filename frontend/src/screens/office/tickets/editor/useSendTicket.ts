import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { isSameEntry } from "@/forms/ticket/isSameEntry";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import type { TicketTask, TicketVersion } from "./ticketTask";

interface SendTicket {
  ticketId: string;
  sendTicket: (entry: TicketEntry, reason: string) => Promise<void>;
}

/** Saves an entry as a revision of `base`, or as a new ticket if `task` is a paper one. */
export function useSendTicket(
  task: TicketTask,
  base: TicketVersion | undefined,
): SendTicket {
  const sendOperation = useOfficeOperation();
  const [ticketId] = useState(() => base?.ticketId ?? randomUUID());

  async function sendTicket(entry: TicketEntry, reason: string): Promise<void> {
    const sendRevision = (baseVersion: string): Promise<unknown> =>
      sendOperation("ticketRevision", { ticketId, baseVersion, entry, reason });

    if (task.kind === "paper") {
      const stored = await sendOperation("ticket", {
        ...entry,
        id: ticketId,
        loadId: task.loadId,
        reason,
      });
      // They differ if an earlier request's reply was lost and `entry` has been edited since.
      if (!isSameEntry(stored, entry)) await sendRevision(stored.version);
    } else if (base) {
      await sendRevision(base.version);
    }
  }

  return { ticketId, sendTicket };
}

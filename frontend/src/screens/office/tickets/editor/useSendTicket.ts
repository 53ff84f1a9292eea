import { officeEndpoint } from "@milkshed/domain/endpoints/sync";
import type { TicketEntry } from "@milkshed/domain/records/ticket";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { isSameEntry } from "@/forms/ticket/isSameEntry";
import { useRuntime } from "@/hooks/useRuntime";
import { useRefresh } from "@/hooks/useServerData";
import { useCall } from "@/hooks/useUser";
import { ServerError } from "@/services/server";
import { type Base, baseOf, type TicketTask } from "./ticketTask";

interface SendTicket {
  ticketId: string;
  /** Someone else's version, once a save has run into it. The next save replaces it. */
  newer: TicketEntry | null;
  send: (entry: TicketEntry, reason: string) => Promise<void>;
}

/** Saves the office's entry, so that a retry after a lost reply never doubles it. */
export function useSendTicket(
  task: TicketTask,
  opened: Base | null,
): SendTicket {
  const call = useCall();
  const refresh = useRefresh();
  const { services } = useRuntime();
  const [ticketId] = useState(() => opened?.ticketId ?? randomUUID());
  const [conflicted, setConflicted] = useState(false);
  const attempts = useRef(new Map<string, string>());
  const live = baseOf(task);
  const newer = conflicted && live?.version !== opened?.version ? live : null;

  async function revise(
    baseVersion: string,
    entry: TicketEntry,
    reason: string,
  ): Promise<void> {
    const revision = { ticketId, baseVersion, entry, reason };
    const content = JSON.stringify(revision);
    const id = attempts.current.get(content) ?? randomUUID();
    attempts.current.set(content, id);
    const at = new Date(services.now()).toISOString();
    await call(officeEndpoint("ticketRevision"), {
      body: { ...revision, id, at },
    });
  }

  async function keyIn(
    loadId: string,
    entry: TicketEntry,
    reason: string,
  ): Promise<void> {
    const stored = await call(officeEndpoint("ticket"), {
      body: { ...entry, id: ticketId, loadId, reason },
    });
    // An earlier try got through unseen, and the entry has been changed since.
    if (!isSameEntry(stored, entry))
      await revise(stored.version, entry, reason);
  }

  async function send(entry: TicketEntry, reason: string): Promise<void> {
    try {
      const base = newer ?? opened;
      if (task.kind === "paper") await keyIn(task.loadId, entry, reason);
      else if (base) await revise(base.version, entry, reason);
    } catch (error) {
      if (error instanceof ServerError && error.code === "stale_version") {
        await refresh("tickets", "loads");
        setConflicted(true);
      }
      throw error;
    }
  }

  return { ticketId, newer: newer?.entry ?? null, send };
}

import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import { isAsSeen } from "@milkshed/domain/review";
import { useState } from "react";
import { useUser } from "@/hooks/useUser";

export interface Sighting {
  ticket: TicketDetail;
  /** The ticket as the reviewer knows it. Every decision is sent about this one. */
  seen: TicketDetail;
  changed: boolean;
  acknowledge: () => void;
}

/** A live update may swap a ticket just before a click, so another's change is unseen until it is acknowledged. */
export function useSighting(ticket: TicketDetail): Sighting {
  const user = useUser();
  const [seen, setSeen] = useState(ticket);
  if (ticket.version !== seen.version && ticket.editedBy === user.id)
    setSeen(ticket);
  return {
    ticket,
    seen,
    changed: !isAsSeen(ticket, seen),
    acknowledge: () => setSeen(ticket),
  };
}

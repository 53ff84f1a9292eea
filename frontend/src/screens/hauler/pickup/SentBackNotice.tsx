import type { Ticket } from "@milkshed/domain/records/ticket";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useHaul } from "@/hooks/useHauler";

/** Why the server refused a ticket or the office returned it. Nothing for any other ticket. */
export function SentBackNotice({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement | null {
  const refusal = useHaul().refusals[ticket.id];
  if (refusal)
    return (
      <Notice
        tone="danger"
        title="The office is holding this ticket"
        body={refusal}
      />
    );
  if (ticket.reviewState !== "rejected") return null;
  return (
    <Notice
      tone="danger"
      icon="arrow-undo"
      title="Returned by the office"
      body={ticket.rejectReason ? `“${ticket.rejectReason}”` : undefined}
    />
  );
}

import { getTicket } from "@milkshed/domain/endpoints/review";
import type { ReactElement } from "react";
import { PendingPanel } from "@/components/office/PendingPanel";
import { useServerData } from "@/hooks/useServerData";
import { OpenTicket, type OpenTicketProps } from "./panel/OpenTicket";

interface TicketPanelProps extends Omit<OpenTicketProps, "ticket"> {
  ticketId: string;
}

/** One ticket, with all that the office can do about it. */
export function TicketPanel({
  ticketId,
  ...panel
}: TicketPanelProps): ReactElement {
  const { data, error, refetch } = useServerData(
    getTicket,
    { params: { id: ticketId } },
    ["tickets", "loads", "masters"],
  );
  if (data) return <OpenTicket key={data.id} ticket={data} {...panel} />;
  return (
    <PendingPanel
      title="Ticket"
      error={error}
      refetch={refetch}
      onClose={panel.onClose}
    />
  );
}

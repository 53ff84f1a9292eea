import { getTicket } from "@milkshed/domain/endpoints/review";
import type { ReactElement } from "react";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { SidePanel } from "@/components/office/SidePanel";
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
    <SidePanel title="Ticket" onClose={panel.onClose}>
      {error ? (
        <ErrorState body={error.message} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </SidePanel>
  );
}

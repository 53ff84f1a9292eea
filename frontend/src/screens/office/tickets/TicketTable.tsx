import type { ListedTicket } from "@milkshed/domain/endpoints/review";
import { dayOf } from "@milkshed/domain/time";
import { type ReactElement, useMemo } from "react";
import { DataTable } from "@/components/office/DataTable";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import type { Paged } from "@/hooks/useServerData";
import { emptyStateOf } from "./emptyStates";
import { ticketColumns } from "./ticketColumns";
import { TicketPanel } from "./TicketPanel";
import { useOpenRow } from "./useOpenRow";
import type { Selection } from "./useSelection";
import type { TicketView } from "./useTicketView";

interface TicketTableProps {
  view: TicketView;
  list: Paged<ListedTicket>;
  selection: Selection;
}

export function TicketTable({
  view,
  list,
  selection,
}: TicketTableProps): ReactElement {
  const dairy = useDairy();
  const today = dayOf(useNow(), dairy.timeZone);
  const row = useOpenRow("ticket", list.rows);
  const reviewing = view.tab === "new";
  const withState = view.tab === "all";
  const columns = useMemo(
    () => ticketColumns(dairy, { today, withState }),
    [dairy, today, withState],
  );

  return (
    <>
      <DataTable
        {...list}
        key={view.tab}
        label="Tickets"
        columns={columns}
        rowKey={({ id }) => id}
        rowLabel={({ producerName }) => producerName}
        empty={emptyStateOf(view)}
        openKey={row.id}
        onOpen={({ id }) => row.open(id)}
        checked={reviewing ? selection.ids : undefined}
        onCheckedChange={selection.select}
      />
      {row.id ? (
        <TicketPanel
          ticketId={row.id}
          followsDecision={row.followsDecision}
          onClose={row.close}
          onOpenTicket={row.open}
          onDecided={reviewing ? row.moveOn : undefined}
        />
      ) : null}
    </>
  );
}

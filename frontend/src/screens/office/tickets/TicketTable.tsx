import type { ListedTicket } from "@milkshed/domain/endpoints/review";
import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { DataTable } from "@/components/office/DataTable";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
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

/** The narrowest window that fits the flags' column beside the panel. */
const ROOM_FOR_BOTH = 1160;

export function TicketTable({
  view,
  list,
  selection,
}: TicketTableProps): ReactElement {
  const dairy = useDairy();
  const today = dayOf(useNow(), dairy.timeZone);
  const { compact } = useOfficeLayout();
  const { width } = useWindowDimensions();
  const row = useOpenRow("ticket", list.rows);
  const reviewing = view.tab === "new";
  const narrow = compact || (row.id !== undefined && width < ROOM_FOR_BOTH);

  return (
    <>
      <DataTable
        {...list}
        key={view.tab}
        label="Tickets"
        columns={ticketColumns(dairy, {
          today,
          narrow,
          withState: view.tab === "all",
        })}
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

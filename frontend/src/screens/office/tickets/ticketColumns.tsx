import type { ListedTicket } from "@milkshed/domain/endpoints/review";
import { formatNumber } from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import { dayOf, formatDay, formatMoment } from "@milkshed/domain/time";
import { fromCelsius } from "@milkshed/domain/units";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { FlagPills } from "@/components/office/FlagPills";
import { reviewLooks } from "@/components/office/reviewLooks";
import type { Column } from "@/components/office/tableColumns";
import { StatusPill } from "@/components/StatusPill";

interface Layout {
  today: string;
  /** The list mixes tickets of several states. */
  withState: boolean;
}

const state: Column<ListedTicket> = {
  title: "State",
  width: 108,
  drop: 4,
  cell: ({ reviewState }) => <StatusPill {...reviewLooks[reviewState]} />,
};

const flags: Column<ListedTicket> = {
  title: "Flags",
  width: 180,
  grow: 1,
  drop: 5,
  isFlagged: (ticket) => ticket.flags.length > 0,
  cell: (ticket) => <FlagPills ticket={ticket} />,
};

export function ticketColumns(
  { timeZone, temperatureUnit }: Dairy,
  { today, withState }: Layout,
): Column<ListedTicket>[] {
  return [
    {
      title: "Producer",
      width: 172,
      grow: 2,
      cell: (ticket) => (
        <TitleCell title={ticket.producerName} subtitle={ticket.producerNo} />
      ),
    },
    {
      title: "Picked up",
      width: 146,
      drop: 3,
      cell({ pickedAt }) {
        const day = dayOf(pickedAt, timeZone);
        return day.slice(0, 4) === today.slice(0, 4)
          ? formatMoment(pickedAt, timeZone)
          : formatDay(day, "year");
      },
    },
    {
      title: "Pounds",
      width: 80,
      align: "right",
      cell: ({ lbs, voided }) => (
        <NumberCell value={voided ? "Void" : formatNumber(lbs)} />
      ),
    },
    {
      title: `°${temperatureUnit}`,
      width: 56,
      align: "right",
      drop: 1,
      cell: ({ tempC }) => fromCelsius(tempC, temperatureUnit).toFixed(1),
    },
    {
      title: "Sample",
      width: 94,
      grow: 1,
      drop: 2,
      cell: ({ sampleBarcode }) => sampleBarcode ?? "None",
    },
    ...(withState ? [state] : []),
    flags,
  ];
}

import type { BoardLoad } from "@milkshed/domain/endpoints/loads";
import {
  formatNumber,
  formatTruck,
  joinWithDots,
  plural,
} from "@milkshed/domain/format";
import { dayOf, formatMoment, formatTime } from "@milkshed/domain/time";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { StopsCell } from "@/components/office/StopsCell";
import type { Column } from "@/components/office/tableColumns";
import { StatusPill } from "@/components/StatusPill";
import { loadLooks } from "@/constants/statuses";
import { LoadFlagPills } from "./LoadFlagPills";

export function loadColumns(
  date: string,
  timeZone: string,
): Column<BoardLoad>[] {
  const opened = (at: string): string =>
    (dayOf(at, timeZone) === date ? formatTime : formatMoment)(at, timeZone);
  return [
    {
      title: "Hauler",
      width: 150,
      grow: 2,
      cell: ({ haulerName, truckCode, createdAt }) => (
        <TitleCell
          title={haulerName}
          subtitle={joinWithDots(formatTruck(truckCode), opened(createdAt))}
        />
      ),
    },
    {
      title: "Route",
      width: 120,
      grow: 1,
      drop: 2,
      cell: ({ routeName }) => routeName ?? "No route",
    },
    {
      title: "Progress",
      width: 120,
      grow: 1,
      drop: 3,
      cell: ({ status, stopsDone, stopCount, ticketCount }) =>
        status === "open" && stopCount > 0 ? (
          <StopsCell done={stopsDone} count={stopCount} />
        ) : (
          plural(ticketCount, "ticket")
        ),
    },
    {
      title: "Pounds",
      width: 90,
      align: "right",
      drop: 5,
      cell: ({ totalLbs }) => <NumberCell value={formatNumber(totalLbs)} />,
    },
    {
      title: "Plant",
      width: 150,
      grow: 2,
      drop: 1,
      cell: ({ plantNames }) => plantNames.join(", "),
    },
    {
      title: "Status",
      width: 116,
      cell: ({ status }) => <StatusPill {...loadLooks[status]} />,
    },
    {
      title: "Flags",
      width: 210,
      grow: 1,
      drop: 4,
      isFlagged: ({ flags }) => flags.length > 0,
      cell: ({ flags }) => <LoadFlagPills flags={flags} />,
    },
  ];
}

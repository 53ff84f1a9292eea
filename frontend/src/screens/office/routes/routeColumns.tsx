import type { RouteProgress } from "@milkshed/domain/endpoints/routes";
import { formatNumber } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { NumberCell, TitleCell } from "@/components/office/cells";
import { StopsCell } from "@/components/office/StopsCell";
import type { Column } from "@/components/office/tableColumns";
import { StatusPill } from "@/components/StatusPill";
import { routeLooks } from "@/constants/statuses";
import { countStops, expectedTotal, pickedUpLbs } from "./routeFigures";

export function RoutePill({ route }: { route: RouteProgress }): ReactElement {
  return route.active ? (
    <StatusPill {...routeLooks[route.status]} />
  ) : (
    <StatusPill label="Inactive" icon="close" />
  );
}

export const routeColumns: Column<RouteProgress>[] = [
  {
    title: "Route",
    width: 150,
    grow: 2,
    cell: ({ name, haulerName }) => (
      <TitleCell title={name} subtitle={haulerName} />
    ),
  },
  {
    title: "Usual plant",
    width: 140,
    grow: 1,
    drop: 1,
    cell: ({ plantName }) => plantName ?? "Any",
  },
  {
    title: "Stops",
    width: 130,
    grow: 1,
    drop: 5,
    cell: (route) => (
      <StopsCell
        count={route.progress.length}
        done={route.progress.length - countStops(route, "pending")}
      />
    ),
  },
  {
    title: "Picked up",
    width: 100,
    align: "right",
    drop: 2,
    cell: (route) => formatNumber(pickedUpLbs(route)),
  },
  {
    title: "Expected lbs",
    width: 120,
    align: "right",
    drop: 4,
    cell: (route) =>
      expectedTotal(route) > 0 ? (
        <NumberCell value={formatNumber(expectedTotal(route))} />
      ) : (
        "Not known"
      ),
  },
  { title: "Status", width: 116, cell: (route) => <RoutePill route={route} /> },
  {
    title: "Flags",
    width: 136,
    drop: 3,
    isFlagged: ({ overflow }) => overflow !== null,
    cell: ({ overflow }) =>
      overflow && <StatusPill tone="warn" icon="water" label="May not fit" />,
  },
];

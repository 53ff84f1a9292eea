import { listRoutes } from "@milkshed/domain/endpoints/routes";
import { joinWithDots, plural } from "@milkshed/domain/format";
import { formatDay } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { DataTable } from "@/components/office/DataTable";
import { DayPicker } from "@/components/office/DayPicker";
import { OfficePage } from "@/components/office/OfficePage";
import { SearchBox } from "@/components/office/SearchBox";
import { usePageDay } from "@/hooks/usePageDay";
import { usePageParams } from "@/hooks/usePageParams";
import { usePagedServerData } from "@/hooks/useServerData";
import { routeColumns } from "./routeColumns";
import { RoutePanel } from "./RoutePanel";
import { RouteSheet } from "./RouteSheet";

export function RoutesScreen(): ReactElement {
  const [{ q = "", route: openId }, setParams] = usePageParams();
  const { date, today } = usePageDay();
  const [adding, setAdding] = useState(false);
  const paged = usePagedServerData(
    listRoutes,
    { query: { date, q } },
    ["routes", "masters"],
    ({ routes }) => routes,
  );
  const add = {
    label: "New route",
    icon: "add",
    onPress: () => setAdding(true),
  } as const;

  return (
    <OfficePage
      title="Routes"
      subtitle={joinWithDots(
        formatDay(date, "long"),
        paged.first && plural(paged.first.total, "route"),
      )}
      actions={<ActionButton {...add} />}
      toolbar={
        <SearchBox
          label="Search routes"
          placeholder="Route or hauler"
          value={q}
          onChange={(text) => setParams({ q: text })}
        />
      }
      tools={
        <DayPicker
          date={date}
          today={today}
          onChange={(day) => setParams({ date: day, route: undefined })}
        />
      }
    >
      <DataTable
        {...paged}
        label="Routes"
        columns={routeColumns}
        rowKey={({ id }) => id}
        openKey={openId}
        onOpen={({ id }) => setParams({ route: id })}
        empty={
          q
            ? {
                icon: "search-outline",
                title: "No route matches",
                body: "Try another name, or another day.",
              }
            : {
                icon: "trail-sign-outline",
                title: "No routes on this day",
                body: "Plan one, and have it repeat so that nobody types it again.",
                action: { ...add, label: "Plan a route" },
              }
        }
      />
      {openId && (
        <RoutePanel
          key={openId}
          id={openId}
          onClose={() => setParams({ route: undefined })}
        />
      )}
      {adding && <RouteSheet date={date} onClose={() => setAdding(false)} />}
    </OfficePage>
  );
}

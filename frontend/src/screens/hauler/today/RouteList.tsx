import { joinWithDots, plural } from "@milkshed/domain/format";
import { formatNearDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { StatusPill } from "@/components/StatusPill";
import { routeLooks } from "@/constants/statuses";
import { plantName } from "@/day/names";
import { stopsWith } from "@/day/routes";
import { useHaul } from "@/hooks/useHauler";
import type { RouteView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";

/** A card with a progress bar for each route that has begun, then one list of the rest. */
export function RouteList({
  routes,
  today,
}: {
  routes: RouteView[];
  today: string;
}): ReactElement {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const planned = routes.filter(({ status }) => status === "planned");
  const begun = routes.filter(({ status }) => status !== "planned");

  const open = ({ id }: RouteView): void =>
    navigation.navigate("Tabs", { screen: "Route", params: { routeId: id } });
  const rowOf = (route: RouteView, detail: string) => ({
    title: route.name,
    subtitle: joinWithDots(
      route.date !== today && formatNearDay(route.date, today),
      detail,
    ),
    leading: <IconChip icon="trail-sign-outline" />,
    trailing: <StatusPill {...routeLooks[route.status]} />,
  });

  return (
    <>
      {begun.map((route) => {
        const pickedUp = stopsWith("picked_up", route.stops).length;
        const skipped = stopsWith("skipped", route.stops).length;
        return (
          <Panel key={route.id} onPress={() => open(route)}>
            <ListRow
              flush
              {...rowOf(
                route,
                `${pickedUp + skipped} of ${plural(route.stops.length, "stop")} done`,
              )}
            />
            <ProgressBar
              label="Stops done"
              total={route.stops.length}
              segments={[
                { value: pickedUp, tone: "ok" },
                { value: skipped, tone: "edge" },
              ]}
            />
          </Panel>
        );
      })}
      {planned.length > 0 && (
        <Panel divided>
          {planned.map((route) => (
            <ListRow
              key={route.id}
              {...rowOf(
                route,
                joinWithDots(
                  plural(route.stops.length, "stop"),
                  route.plantId && plantName(haul, route.plantId),
                ),
              )}
              onPress={() => open(route)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}

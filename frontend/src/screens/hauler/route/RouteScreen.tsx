import { joinWithDots, plural } from "@milkshed/domain/format";
import { dayOf, formatNearDay } from "@milkshed/domain/time";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useEffect } from "react";
import { FilterChip } from "@/components/FilterChip";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { routeLooks } from "@/constants/statuses";
import { plantName } from "@/day/names";
import { nextRouteStop } from "@/day/nextStep";
import { routesInTurn, routesToday } from "@/day/routes";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import type { HaulerTabParams } from "@/navigation/params";
import type { RouteView } from "@/sync/views";
import { HorizontalScroll } from "../HorizontalScroll";
import { StartShiftButton } from "../shift/StartShiftButton";
import { SyncBanner } from "../sync/SyncBanner";
import { useTruckPosition } from "../tracking/useTruckPosition";
import { NoRoute } from "./NoRoute";
import { RouteNotices } from "./RouteNotices";
import { RouteStops } from "./RouteStops";

export function RouteScreen({
  navigation,
  route: { params },
}: BottomTabScreenProps<HaulerTabParams, "Route">): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const now = useNow();
  const position = useTruckPosition();
  const today = dayOf(now, haul.dairy.timeZone);
  const route =
    haul.routes.find(({ id }) => id === params?.routeId) ??
    nextRouteStop(haul, now, position)?.route ??
    routesInTurn(haul, now)[0];
  const choices = route ? [...new Set([...routesToday(haul, now), route])] : [];
  const otherDay = ({ date }: RouteView): string | false =>
    date !== today && formatNearDay(date, today);

  // The route on screen stays there until the tab is tapped again, even once it is done.
  const shownId = route?.id;
  useEffect(() => {
    if (shownId !== params?.routeId) navigation.setParams({ routeId: shownId });
  }, [navigation, shownId, params?.routeId]);

  return (
    <Screen
      title={route?.name ?? "Route"}
      subtitle={
        route &&
        joinWithDots(
          otherDay(route),
          plural(route.stops.length, "stop"),
          route.plantId && `to ${plantName(haul, route.plantId)}`,
        )
      }
      trailing={route && <StatusPill {...routeLooks[route.status]} />}
      footer={!haul.shift && <StartShiftButton />}
      onRefresh={() => hauler.syncNow()}
    >
      <SyncBanner />
      {choices.length > 1 && (
        <HorizontalScroll>
          {choices.map((choice) => (
            <FilterChip
              key={choice.id}
              label={joinWithDots(choice.name, otherDay(choice))}
              selected={choice === route}
              onPress={() => navigation.setParams({ routeId: choice.id })}
            />
          ))}
        </HorizontalScroll>
      )}
      <RouteNotices />
      {route ? <RouteStops key={route.id} route={route} /> : <NoRoute />}
    </Screen>
  );
}

import { formatNumber } from "@milkshed/domain/format";
import { dayOf, formatDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { Screen } from "@/components/Screen";
import { StatTile } from "@/components/StatTile";
import { lbsAboard } from "@/day/loads";
import { greeting } from "@/day/names";
import { nextRouteStop, nextStep } from "@/day/nextStep";
import { routesAhead, routesToday, stopsWith } from "@/day/routes";
import { summarizeShift } from "@/day/shiftSummary";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { FitWarning } from "../route/FitWarning";
import { RouteNotices } from "../route/RouteNotices";
import { useDistanceWords } from "../route/useDistanceWords";
import { SyncBanner } from "../sync/SyncBanner";
import { TileRow } from "../TileRow";
import { TrackingNotices } from "../tracking/TrackingNotices";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useTruckPosition } from "../pickup/useTruckPosition";
import { HeaderPills } from "./HeaderPills";
import { Hero } from "./Hero";
import { heroContent } from "./heroContent";
import { LastShift } from "./LastShift";
import { MastersProgress } from "./MastersProgress";
import { OpenLoadPanel } from "./OpenLoadPanel";
import { ReturnedTickets } from "./ReturnedTickets";
import { RouteList } from "./RouteList";

export function TodayScreen(): ReactElement {
  const hauler = useHauler();
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const now = useNow();
  const { shift, load, dairy, user } = haul;
  const today = dayOf(now, dairy.timeZone);
  const routes = routesToday(haul, now);
  const stops = routes.flatMap((route) => route.stops);
  const next = nextRouteStop(haul, now, useTruckPosition());
  const step = nextStep(haul, next);
  const ahead = next ? [] : routesAhead(haul, now);
  const distanceTo = useDistanceWords(next?.route);
  const distance = next && distanceTo(next.stop);

  return (
    <Screen
      eyebrow={formatDay(today, "long")}
      title={greeting(user.name, now, dairy.timeZone)}
      trailing={<HeaderPills />}
      banner={<SyncBanner />}
      onRefresh={() => hauler.syncNow()}
    >
      <Hero {...heroContent(step, { haul, routes, distance, navigation })} />
      <RouteNotices />
      {step.kind === "pickUp" && <FitWarning {...step.next} />}
      <TrackingNotices />
      <MastersProgress />
      {shift && (
        <TileRow>
          <StatTile
            tone="ok"
            label="Picked up"
            value={
              stops.length > 0
                ? stopsWith("picked_up", stops).length
                : summarizeShift(haul, shift, now).farms
            }
          />
          <StatTile
            tone="warn"
            label="To go"
            value={stopsWith("pending", stops).length}
          />
          <StatTile
            tone="info"
            label="lbs aboard"
            value={formatNumber(load ? lbsAboard(load) : 0)}
          />
        </TileRow>
      )}
      {shift && <ReturnedTickets today={today} />}
      {routes.length > 0 && <Caption>Today’s routes</Caption>}
      <RouteList routes={routes} today={today} />
      {load && <OpenLoadPanel load={load} />}
      {!shift && <ReturnedTickets today={today} />}
      {ahead.length > 0 && <Caption>Coming up</Caption>}
      <RouteList routes={ahead} today={today} />
      {!shift && <LastShift now={now} />}
      {shift && step.kind !== "endShift" && (
        <ActionButton
          compact
          variant="outline"
          icon="log-out-outline"
          label="End shift"
          onPress={() => navigation.navigate("EndShift")}
        />
      )}
    </Screen>
  );
}

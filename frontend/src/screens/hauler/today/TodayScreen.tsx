import { dayOf, formatDay } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { greeting } from "@/day/names";
import { nextRouteStop, nextStep } from "@/day/nextStep";
import { routesAhead, routesToday } from "@/day/routes";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { FitWarning } from "../route/FitWarning";
import { RouteNotices } from "../route/RouteNotices";
import { useDistanceWords } from "../route/useDistanceWords";
import { SyncBanner } from "../sync/SyncBanner";
import { TrackingNotices } from "../tracking/TrackingNotices";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { useTruckPosition } from "../tracking/useTruckPosition";
import { HeaderPills } from "./HeaderPills";
import { Hero } from "./Hero";
import { heroContent } from "./heroContent";
import { LastShift } from "./LastShift";
import { LastTicket } from "./LastTicket";
import { MastersProgress } from "./MastersProgress";
import { OpenLoadPanel } from "./OpenLoadPanel";
import { ProgressTiles } from "./ProgressTiles";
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
  const next = nextRouteStop(haul, now, useTruckPosition());
  const step = nextStep(haul, next);
  const ahead = next ? [] : routesAhead(haul, now);
  const distanceTo = useDistanceWords(next?.route);
  const distance = next && distanceTo(next.stop);

  return (
    <Screen
      // Remounting resets the scroll offset, so that a new step's hero is in view.
      key={step.kind}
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
      <LastTicket />
      {shift && <ProgressTiles shift={shift} now={now} />}
      {shift && <ReturnedTickets today={today} />}
      {routes.length > 0 && <Caption>Today’s routes</Caption>}
      <RouteList routes={routes} today={today} />
      {load && <OpenLoadPanel load={load} />}
      {!shift && <ReturnedTickets today={today} />}
      {ahead.length > 0 && <Caption>Coming up</Caption>}
      <RouteList routes={ahead} today={today} />
      {!shift && <LastShift now={now} />}
      {!shift && routes.length + ahead.length === 0 && (
        <EmptyState
          icon="trail-sign-outline"
          title="Nothing is planned yet"
          body="Routes show here as soon as the office assigns them."
        />
      )}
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

import type { Point } from "@milkshed/domain/geo";
import { dayOf } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import { showToast } from "@/stores/toast";
import type { HaulView } from "@/sync/views";
import { useConditions } from "../stand-ins/conditions";
import { drive } from "../stand-ins/truck";
import { DevButton } from "./DevButton";

const DEGREES_A_KILOMETRE = 0.009;
/** At 90 km/h. */
const KILOMETRE_SECONDS = 40;
const FAST_FORWARD_SECONDS = 2;

/** The next pending farm, or the plant once the load's route has none. */
function nextStop({
  routes,
  load,
  producers,
  plants,
  dairy,
}: HaulView): (Point & { name: string }) | undefined {
  const today = dayOf(Date.now(), dairy.timeZone);
  const route =
    routes.find(({ id }) => id === load?.routeId) ??
    routes.find(({ status }) => status === "active") ??
    routes.find(({ status, date }) => status === "planned" && date === today);
  const stop = route?.stops.find(({ status }) => status === "pending");
  if (stop && load?.status !== "delivering") return producers[stop.producerId];
  return plants.find(({ id }) => id === route?.plantId) ?? plants[0];
}

export function TruckControls({
  hauler,
}: {
  hauler: HaulerRuntime;
}): ReactElement {
  const { place, lowBattery, locationDenied } = useConditions();
  const stop = useStore(hauler.haul, nextStop);
  const [driving, setDriving] = useState(false);

  async function go(to: Point, seconds: number, title: string): Promise<void> {
    setDriving(true);
    await drive(to, seconds);
    setDriving(false);
    showToast({
      title,
      body: "On shift, the Live map follows within a minute.",
      tone: "info",
      icon: "navigate-outline",
    });
  }

  return (
    <>
      {stop && (
        <DevButton
          label="Drive to the next stop"
          short="Drive"
          icon="play-forward"
          disabled={driving}
          onPress={() =>
            go(stop, FAST_FORWARD_SECONDS, `Arrived at ${stop.name}`)
          }
        />
      )}
      <DevButton
        label="Drive 1 km"
        short="1 km"
        disabled={driving}
        onPress={() =>
          go(
            { ...place, lat: place.lat + DEGREES_A_KILOMETRE },
            KILOMETRE_SECONDS,
            "Drove 1 km north",
          )
        }
      />
      <DevButton
        label={lowBattery ? "Charge the battery" : "Drain the battery"}
        icon="battery-dead-outline"
        on={lowBattery}
        onPress={() => useConditions.setState({ lowBattery: !lowBattery })}
      />
      <DevButton
        label={locationDenied ? "Restore location" : "Deny location"}
        icon="location-outline"
        on={locationDenied}
        onPress={() => {
          useConditions.setState({ locationDenied: !locationDenied });
          return hauler.tracker.take([]);
        }}
      />
    </>
  );
}

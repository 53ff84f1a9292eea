import { randomInt, randomUUID } from "node:crypto";
import type { Masters } from "@milkshed/domain/endpoints/sync";
import type { Point } from "@milkshed/domain/geo";
import { isUnderway } from "@milkshed/domain/loads";
import type { Load } from "@milkshed/domain/records/load";
import type { Plant } from "@milkshed/domain/records/masters";
import type { Shift } from "@milkshed/domain/records/shift";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import { HOUR, MINUTE } from "@milkshed/domain/time";
import type { Client } from "../client";
import type { Run } from "../demo/dairy";
import { nextPickup, type PlannedPickup, todaysRoutes } from "./pickups";
import type { Tanker } from "./tanker";

const SHIFT_LENGTH = 10 * HOUR;
const MILES_A_SHIFT = 140;
const PUMPING = 6 * MINUTE;
const WEIGHING = 4 * MINUTE;
const UNLOADING = 35 * MINUTE;
const BREAK = 5 * MINUTE;

export interface Driver {
  hauler: Client;
  tanker: Tanker;
  run: Run;
}

const timeOf = ({ tanker }: Driver): string =>
  new Date(tanker.now()).toISOString();

async function pickUp(
  driver: Driver,
  shift: Shift,
  open: Load | undefined,
  pickup: PlannedPickup,
): Promise<void> {
  const { hauler, tanker } = driver;
  const { farm, tankId, routeId, reading } = pickup;
  await tanker.driveTo(shift.id, farm);
  await tanker.stand(shift.id, PUMPING);
  const load =
    open ??
    (await hauler.sync("load", {
      id: randomUUID(),
      shiftId: shift.id,
      routeId,
      createdAt: timeOf(driver),
    }));
  await hauler.sync("ticket", {
    id: randomUUID(),
    loadId: load.id,
    routeId,
    producerId: farm.id,
    tankId,
    reading,
    tempC: randomInt(25, 40) / 10,
    sampleBarcode: `S-${randomInt(1_000_000, 10_000_000)}`,
    lat: farm.lat,
    lng: farm.lng,
    pickedAt: timeOf(driver),
  });
}

async function deliver(
  driver: Driver,
  load: Load,
  plant: Plant,
): Promise<void> {
  const { hauler, tanker } = driver;
  const { id: loadId, shiftId } = load;
  if (load.status === "open" && load.totalLbs > 0) {
    await tanker.driveTo(shiftId, plant);
    await tanker.stand(shiftId, WEIGHING);
    // A truck scale reads in 20s, and a little milk stays in the hoses.
    const scaleLbs =
      20 * Math.ceil((load.totalLbs * (0.9975 - 0.0025 * Math.random())) / 20);
    await hauler.sync("delivery", {
      id: randomUUID(),
      loadId,
      plantId: plant.id,
      scaleLbs,
      unloadedAt: timeOf(driver),
    });
  }
  await tanker.stand(shiftId, UNLOADING);
  const status = load.totalLbs > 0 ? "closed" : "cancelled";
  await hauler.sync("loadEvent", {
    id: randomUUID(),
    loadId,
    status,
    at: timeOf(driver),
  });
}

/** Does the next thing that the server's records call for, so the office's changes are followed and a restart loses nothing. */
export async function doNextChore(
  driver: Driver,
  snapshot: Snapshot,
  masters: Masters,
): Promise<unknown> {
  const { hauler, tanker, run } = driver;
  const shift = snapshot.shifts.findLast(({ endedAt }) => !endedAt);
  if (!shift) {
    const startOdo = snapshot.odometers[run.truck.id] ?? 0;
    return hauler.sync("shift", {
      id: randomUUID(),
      truckId: run.truck.id,
      startOdo,
      startedAt: timeOf(driver),
    });
  }

  const load = snapshot.loads.find(
    ({ shiftId, status }) => shiftId === shift.id && isUnderway(status),
  );
  const shiftIsOver = tanker.now() - Date.parse(shift.startedAt) > SHIFT_LENGTH;
  const pickup =
    shiftIsOver || load?.status === "delivering"
      ? null
      : nextPickup(snapshot, masters, tanker.now());
  if (pickup && pickup.lbs + (load?.totalLbs ?? 0) <= shift.capacityLbs)
    return pickUp(driver, shift, load, pickup);

  if (load) {
    const plantId = todaysRoutes(snapshot).find(
      ({ id }) => id === load.routeId,
    )?.plantId;
    return deliver(
      driver,
      load,
      masters.plants.find(({ id }) => id === plantId) ?? run.plant,
    );
  }
  if (!shiftIsOver) {
    await tanker.driveTo(shift.id, yardOf(run));
    return tanker.stand(shift.id, BREAK);
  }
  const endOdo = shift.startOdo + MILES_A_SHIFT;
  return hauler.sync("shiftEvent", {
    id: randomUUID(),
    shiftId: shift.id,
    type: "end",
    endOdo,
    at: timeOf(driver),
  });
}

/** Where a truck waits between rounds: in the middle of its farms. */
export function yardOf({ farms }: Run): Point {
  const middle = (axis: keyof Point): number =>
    farms.reduce((sum, farm) => sum + farm[axis], 0) / farms.length;
  return { lat: middle("lat"), lng: middle("lng") };
}

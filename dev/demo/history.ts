import type { Ticket } from "@milkshed/domain/records/ticket";
import { DAY, MINUTE, momentAt } from "@milkshed/domain/time";
import type { Client } from "../client";
import { cloverBend, demoDairy, type Run, runs } from "./dairy";
import type { DemoFarm, DemoTank } from "./farms";
import { chance, demoId } from "./ids";

const allTanks = runs
  .flatMap(({ farms }) => farms)
  .flatMap(({ tanks }) => tanks);

const dayNumber = (day: string): number =>
  Math.round((Date.parse(day) - Date.parse("2026-01-01")) / DAY);

export const routeIdOf = (run: Run, day: string): string =>
  demoId("route", run.name, day);

/** One pickup's figures. With `slips`, three farms have something for the office to catch. */
function pickup(day: string, farm: DemoFarm, tank: DemoTank, slips: boolean) {
  const misread = slips && farm === cloverBend;
  const warm = slips && farm.name === "Oak Knoll Farm";
  const savedDownTheRoad = slips && farm.name === "Long Meadow Dairy";
  const lbs =
    tank.usualLbs * (misread ? 1.39 : 0.96 + 0.08 * chance(day, tank.id));
  return {
    producerId: farm.id,
    tankId: tank.id,
    reading:
      tank.stickUnit === "number"
        ? Math.round(lbs / 10) / 10
        : (tank.chart.find((row) => row.lbs >= lbs)?.reading ?? 0),
    tempC: warm ? 8.2 : Math.round(25 + 14 * chance(day, tank.id, "temp")) / 10,
    note: warm
      ? "Compressor tripped overnight. The farmer has called for service."
      : null,
    sampleBarcode: `S-${200_000 + dayNumber(day) * 100 + allTanks.indexOf(tank)}`,
    lat: farm.lat + (savedDownTheRoad ? 0.0116 : 0.0003),
    lng: farm.lng,
  };
}

/** Works one hauler's past day through the API, as their phone would have. */
export async function haulPastDay(
  hauler: Client,
  day: string,
  slips: boolean,
): Promise<Ticket[]> {
  const ownRuns = runs.filter((run) => run.hauler.email === hauler.user.email);
  const truck = ownRuns[0]?.truck;
  if (!truck) return [];

  let clock = Date.parse(momentAt(day, "04:10", demoDairy.timeZone));
  const after = (minutes: number): string => {
    clock +=
      Math.round(minutes * (0.7 + 0.6 * chance(clock, truck.id))) * MINUTE;
    return new Date(clock).toISOString();
  };
  const newId = (what: string): string => demoId(what, day, truck.id, clock);

  const startOdo = 90_000 + Number(truck.code) * 4_100 + dayNumber(day) * 140;
  const { id: shiftId } = await hauler.sync("shift", {
    id: newId("shift"),
    truckId: truck.id,
    startOdo,
    startedAt: after(25),
  });
  const tickets: Ticket[] = [];

  for (const run of ownRuns) {
    const { id: loadId } = await hauler.sync("load", {
      id: newId("load"),
      shiftId,
      routeId: routeIdOf(run, day),
      createdAt: after(5),
    });
    let totalLbs = 0;
    for (const farm of run.farms) {
      for (const tank of farm.tanks) {
        const ticket = await hauler.sync("ticket", {
          id: newId("ticket"),
          loadId,
          pickedAt: after(28),
          ...pickup(day, farm, tank, slips),
        });
        tickets.push(ticket);
        totalLbs += ticket.lbs;
      }
    }
    const misreadLbs = slips && run.farms.includes(cloverBend) ? 2_700 : 0;
    const scaleLbs =
      20 *
      Math.round(
        ((totalLbs - misreadLbs) * (0.9975 - 0.0025 * chance(loadId))) / 20,
      );
    await hauler.sync("delivery", {
      id: newId("delivery"),
      loadId,
      plantId: run.plant.id,
      scaleLbs,
      unloadedAt: after(55),
    });
    await hauler.sync("loadEvent", {
      id: newId("close"),
      loadId,
      status: "closed",
      at: after(20),
    });
  }

  await hauler.sync("shiftEvent", {
    id: newId("end"),
    shiftId,
    type: "end",
    endOdo: startOdo + 140,
    at: after(30),
  });
  return tickets;
}

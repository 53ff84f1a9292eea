import { formatTruck } from "@milkshed/domain/format";
import { clockOf } from "@milkshed/domain/time";
import type { HaulView } from "@/sync/views";

// A record can reach the phone a moment before the master that it names.

export function producerName(
  { producers }: Pick<HaulView, "producers">,
  producerId: string,
): string {
  return producers[producerId]?.name ?? "New farm";
}

export function plantName(
  { plants }: Pick<HaulView, "plants">,
  plantId: string,
): string {
  return plants.find(({ id }) => id === plantId)?.name ?? "New plant";
}

export function truckName(
  { trucks }: Pick<HaulView, "trucks">,
  truckId: string,
): string {
  const truck = trucks.find(({ id }) => id === truckId);
  return truck ? formatTruck(truck.code) : "Truck";
}

/** "Morning, Dana" */
export function greeting(name: string, now: number, timeZone: string): string {
  const clock = clockOf(now, timeZone);
  const part =
    clock < "12:00" ? "Morning" : clock < "17:00" ? "Hello" : "Evening";
  return `${part}, ${name.split(" ")[0]}`;
}

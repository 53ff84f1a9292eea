import type { Plant, Producer, Truck } from "@milkshed/domain/records/masters";
import type { Snapshot } from "@milkshed/domain/records/snapshot";
import type { Sql } from "@/storage/localStore";
import {
  activeTanksOf,
  mastersFeed,
  readPlants,
  readProducers,
  readTrucks,
} from "@/storage/masters";
import type { Step } from "./fold";
import type { StoredNotice } from "./notices";

/** The few masters that the hauler's day names, kept in memory. The rest stay in SQLite. */
export interface NamedMasters {
  /** Whether today's masters have come. */
  arrived: boolean;
  trucks: Truck[];
  plants: Plant[];
  producers: Record<string, Producer>;
  /** The active tanks of each producer that has been looked up, found or not. */
  tankIds: Record<string, string[]>;
}

export function producersNamed(
  { routes, tickets, stopMarks, otherPickups }: Snapshot,
  steps: readonly Step[],
  notices: readonly StoredNotice[],
): string[] {
  const entries = steps.flatMap(({ body }) =>
    "entry" in body ? (body.entry ?? []) : body,
  );
  const ids = [
    ...routes.flatMap(({ stops }) => stops),
    ...notices.flatMap(({ producerIds = [] }) => producerIds),
    ...[...tickets, ...stopMarks, ...otherPickups, ...entries].flatMap((row) =>
      "producerId" in row ? row.producerId : [],
    ),
  ];
  return [...new Set(ids)];
}

/** Reads only what `known` lacks, so that a save costs the same however large the dairy is. */
export async function readNamedMasters(
  sql: Sql,
  producerIds: readonly string[],
  known: NamedMasters | undefined,
): Promise<NamedMasters> {
  const base = known ?? {
    arrived: (await mastersFeed.read(sql)) !== null,
    trucks: await readTrucks(sql),
    plants: await readPlants(sql),
    producers: {},
    tankIds: {},
  };
  const missing = producerIds.filter((id) => !(id in base.tankIds));
  if (missing.length === 0) return base;

  const producers = { ...base.producers };
  const tankIds = { ...base.tankIds };
  for (const id of missing) tankIds[id] = [];
  for (const producer of await readProducers(sql, missing))
    producers[producer.id] = producer;
  for (const tank of await activeTanksOf(sql, missing))
    tankIds[tank.producerId]?.push(tank.id);
  return { ...base, producers, tankIds };
}

import type { Ping } from "@milkshed/domain/records/ping";
import { applyCadence, type Cadence } from "@milkshed/domain/tracking/cadence";
import type { Fix } from "@/services/location";
import type { Sql } from "@/storage/localStore";
import { storedValue } from "@/storage/values";
import type { HaulerParts } from "@/sync/haulerParts";

const stored = storedValue<{ shiftId: string; cadence: Cadence }>("cadence");

/** Queues the pings that these fixes are due, in one transaction with the cadence that they leave. */
export async function recordPings(
  { runtime, device, store, outbox }: HaulerParts,
  shiftId: string,
  fixes: Fix[],
): Promise<void> {
  const last = await stored.read(store);
  const before = last?.shiftId === shiftId ? last.cadence : {};
  const { cadence, due } = applyCadence(before, fixes, runtime.services.now());
  if (cadence === before) return;

  const pings = due.map(({ lat, lng, speed, at }): Ping => ({
    id: device.newId(),
    shiftId,
    lat,
    lng,
    // A receiver says -1 when it does not know.
    speed: speed !== null && speed >= 0 ? speed : null,
    at: new Date(at).toISOString(),
  }));
  const remember = (sql: Sql): Promise<void> =>
    stored.write(sql, { shiftId, cadence });
  await (pings.length > 0
    ? outbox.queuePings(pings, remember)
    : remember(store));
}

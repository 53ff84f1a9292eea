import { pingSchema } from "@milkshed/domain/records/ping";
import { type Marker, moveMarker } from "@milkshed/domain/tracking/marker";
import { and, eq, lt } from "drizzle-orm";
import * as z from "zod";
import type { Database, Transaction } from "../db/database";
import { shifts } from "../db/schema/hauling";
import type { Context } from "../http/context";
import { type TimedPing, writePings } from "./ping-writer";

type PingContext = Pick<Context, "now" | "publish"> & {
  db: Database | Transaction;
};

const MOST_GUESSES = 20_000;
const withId = z.object({ id: z.string() });

/**
 * The marker that this process last wrote for each shift. It is only a guess, which saves a read:
 * the database checks it, and answers a wrong one with the truth.
 */
const guesses = new Map<string, Marker | null>();

export function positionOf({ lat, lng, seenAt }: Marker): {
  lat: number;
  lng: number;
  at: string;
} {
  return { lat, lng, at: new Date(seenAt).toISOString() };
}

/** A ping taken since the office gave a shift up shows that its phone is alive after all. */
async function revive(
  { db, publish }: PingContext,
  shiftId: string,
  at: string,
): Promise<void> {
  const { rowCount } = await db
    .update(shifts)
    .set({ abandonedAt: null })
    .where(and(eq(shifts.id, shiftId), lt(shifts.abandonedAt, at)));
  if (!rowCount) return;
  publish(
    { office: true },
    { type: "changed", data: { topics: ["fleet", "loads"] } },
  );
}

async function storeForShift(
  context: PingContext,
  haulerId: string,
  shiftId: string,
  pings: TimedPing[],
): Promise<"taken" | "refused" | "waiting"> {
  const receivedAt = context.now();
  const from = guesses.get(shiftId) ?? null;
  const to = moveMarker(from, pings, Date.parse(receivedAt));
  const write = { haulerId, shiftId, pings, receivedAt, from, to };
  const written = await writePings(context.db, write);
  if (!written) return "waiting";
  if (!written.own) return "refused";
  if (!to) return "taken";

  if (guesses.size >= MOST_GUESSES) guesses.clear();
  guesses.set(shiftId, written.replaced ? to : written.stored);
  if (!written.replaced)
    return storeForShift(context, haulerId, shiftId, pings);

  if (!written.ended && to.seenAt !== from?.seenAt) {
    const data = { shiftId, ...positionOf(to) };
    if (written.abandoned) await revive(context, shiftId, data.at);
    context.publish({ office: true }, { type: "location.update", data });
  }
  return "taken";
}

/** Stores a hauler's pings and moves their marker. A ping whose shift has not arrived is in neither list. */
export async function storePings(
  context: PingContext,
  haulerId: string,
  batch: readonly unknown[],
): Promise<{ taken: string[]; refused: string[] }> {
  const result = { taken: new Array<string>(), refused: new Array<string>() };
  const byShift = new Map<string, TimedPing[]>();

  for (const item of batch) {
    const ping = pingSchema.safeParse(item).data;
    if (ping) {
      const pings = byShift.get(ping.shiftId) ?? [];
      pings.push({ ...ping, at: Date.parse(ping.at) });
      byShift.set(ping.shiftId, pings);
    } else {
      const id = withId.safeParse(item).data?.id;
      if (id !== undefined) result.refused.push(id);
    }
  }

  for (const [shiftId, pings] of byShift) {
    const outcome = await storeForShift(context, haulerId, shiftId, pings);
    if (outcome !== "waiting")
      result[outcome].push(...pings.map(({ id }) => id));
  }
  return result;
}

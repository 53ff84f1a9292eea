import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import {
  clockOf,
  dayOf,
  formatMoment,
  HOUR,
  MINUTE,
  momentAt,
} from "@milkshed/domain/time";
import { parseWhole, type Typed } from "@milkshed/domain/typed-numbers";
import * as value from "@milkshed/domain/values";
import * as z from "zod";
import { within } from "../within";
import { lastShowing } from "./unloadTime";

/** A delivery as it is typed. */
export const deliveryTextSchema = z.object({
  plantId: z.string(),
  weighing: z.enum(["net", "grossAndTare"]),
  net: z.string(),
  gross: z.string(),
  tare: z.string(),
  /** Null where the form asks for no date, and the time alone decides it. */
  day: z.string().nullable(),
  clock: z.string(),
});
export type DeliveryText = z.infer<typeof deliveryTextSchema>;

export interface DeliverySetting {
  timeZone: string;
  now: number;
  /** The delivery being corrected. */
  before?: DeliveryEntry;
  /** The plant to offer for a new delivery. */
  plantId?: string | null;
  /** Ask for the date as well as the time, as the office does. */
  withDate?: boolean;
  /** When the load opened. An earlier unload time is refused. */
  openedAt?: string;
}

export function startingText({
  timeZone,
  now,
  before,
  plantId,
  withDate,
}: DeliverySetting): DeliveryText {
  const moment = before?.unloadedAt ?? now;
  return {
    plantId: before?.plantId ?? plantId ?? "",
    weighing: before?.grossLbs ? "grossAndTare" : "net",
    net: String(before?.scaleLbs ?? ""),
    gross: String(before?.grossLbs ?? ""),
    tare: String(before?.tareLbs ?? ""),
    day: withDate ? dayOf(moment, timeZone) : null,
    clock: clockOf(moment, timeZone),
  };
}

type Errors = Partial<Record<keyof DeliveryText, string>>;
type Weights = Pick<DeliveryEntry, "scaleLbs" | "grossLbs" | "tareLbs">;

const readWeight = (typed: string): Typed =>
  within(value.weight, parseWhole(typed));

export function readWeights(text: DeliveryText): {
  weights?: Weights;
  errors?: Errors;
} {
  if (text.weighing === "net") {
    const net = readWeight(text.net);
    return net.value === undefined
      ? { errors: { net: net.error } }
      : { weights: { scaleLbs: net.value, grossLbs: null, tareLbs: null } };
  }
  const gross = readWeight(text.gross);
  const tare = readWeight(text.tare);
  if (gross.value === undefined || tare.value === undefined)
    return { errors: { gross: gross.error, tare: tare.error } };
  if (tare.value >= gross.value)
    return { errors: { tare: "Tare must be below gross" } };
  return {
    weights: {
      scaleLbs: gross.value - tare.value,
      grossLbs: gross.value,
      tareLbs: tare.value,
    },
  };
}

const clockSchema = z.iso.time({ precision: -1 });

/** The moment that the date and time stand for, or null while either is incomplete. */
export function readUnloadTime(
  { day, clock }: DeliveryText,
  { timeZone, now, before }: DeliverySetting,
): string | null {
  if (!clockSchema.safeParse(clock).success) return null;
  if (day !== null && !value.day.safeParse(day).success) return null;
  const was = before?.unloadedAt;
  // An untouched time keeps its seconds, so the history shows no change to it.
  if (
    was &&
    clock === clockOf(was, timeZone) &&
    (day === null || day === dayOf(was, timeZone))
  )
    return was;
  if (day !== null) return momentAt(day, clock, timeZone);
  return lastShowing(
    clock,
    was ? Math.min(now, Date.parse(was) + 12 * HOUR) : now,
    timeZone,
  );
}

function checkUnloadTime(
  unloadedAt: string,
  { openedAt, now, timeZone }: DeliverySetting,
): string | undefined {
  // A load that opened "later" than now means that the clock was set back, which must not block a delivery.
  if (!openedAt || Date.parse(openedAt) > now) return undefined;
  return Date.parse(unloadedAt) + MINUTE <= Date.parse(openedAt)
    ? `Enter a time between the first pickup (${formatMoment(openedAt, timeZone)}) and now`
    : undefined;
}

/** The entry that the text stands for, or what to say beside each field at fault. */
export function readDelivery(
  text: DeliveryText,
  setting: DeliverySetting,
): { entry: DeliveryEntry | null; errors: Errors } {
  const { plantId } = text;
  const { weights, errors = {} } = readWeights(text);
  const unloadedAt = readUnloadTime(text, setting);
  if (!plantId) errors.plantId = "Choose the plant";
  if (unloadedAt) errors.clock = checkUnloadTime(unloadedAt, setting);
  else if (clockSchema.safeParse(text.clock).success)
    errors.day = "Enter a date";
  else errors.clock = "Required";

  const complete = plantId && weights && unloadedAt && !errors.clock;
  return {
    entry: complete ? { plantId, ...weights, unloadedAt } : null,
    errors,
  };
}

import type { Tank } from "@milkshed/domain/records/masters";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { TemperatureUnit } from "@milkshed/domain/units";
import { findTicket } from "@/day/loads";
import {
  blankText,
  isBlank,
  textForStick,
  textOf,
  type TicketText,
} from "@/forms/ticket/ticketText";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import {
  draftKey,
  isFromThisVisit,
  type PickupDraft,
  pickupDraftSchema,
} from "./pickupDraft";
import type { Place } from "./visit";

/** All that the ticket form starts from. */
export interface OpenPickup extends Place {
  /** The id of the operation that Save will record. */
  id: string;
  /** The ticket being corrected, as it stood when the form opened. */
  before: Ticket | null;
  text: TicketText;
  /** A draft that was found. One from an earlier visit is only offered. */
  draft: (PickupDraft & { restored: boolean }) | null;
  /** True when the text was typed for another tank first. */
  moved?: boolean;
}

/** A pickup with all that its form needs. */
export type ReadyPickup = OpenPickup & {
  [Part in keyof Place]: NonNullable<Place[Part]>;
};

export function isReady(pickup: OpenPickup): pickup is ReadyPickup {
  return Boolean(pickup.producer && pickup.tank && pickup.chart);
}

export interface Phone extends Pick<
  HaulerRuntime,
  "haul" | "masters" | "drafts" | "newId"
> {
  now: () => number;
  temperatureUnit: TemperatureUnit;
}

export interface Target {
  producerId?: string;
  tankId?: string;
}

async function chartOf(
  { masters }: Phone,
  tank: Tank | null,
  before: Ticket | null,
): Promise<Place["chart"]> {
  // A correction keeps its ticket's chart. A replacement phone may hold only the current one.
  for (const id of [
    before?.tankId === tank?.id ? before?.chartId : null,
    tank?.chartId,
  ]) {
    const rows = id ? await masters.chart(id) : null;
    if (id && rows?.length) return { id, rows };
  }
  return null;
}

async function findPlace(
  phone: Phone,
  target: Target,
  before: Ticket | null,
): Promise<Place> {
  const { masters } = phone;
  const named = target.tankId ? await masters.tank(target.tankId) : null;
  const producerId = named?.producerId ?? target.producerId;
  if (!producerId)
    return { producer: null, tanks: [], tank: null, chart: null };

  const [producer, tanks] = await Promise.all([
    masters.producer(producerId),
    masters.tanksOf(producerId),
  ]);
  // Of several tanks none is guessed, since the wrong chart gives plausible pounds.
  const tank = named ?? (tanks.length === 1 ? tanks[0] : null) ?? null;
  return { producer, tanks, tank, chart: await chartOf(phone, tank, before) };
}

async function findDraft(
  { drafts, haul }: Phone,
  { producer }: Place,
  before: Ticket | null,
): Promise<PickupDraft | null> {
  const draft = pickupDraftSchema.safeParse(
    await drafts.read(draftKey(producer?.id, before?.id)),
  ).data;
  const scope = before ? before.version : haul.getState().shift?.id;
  return draft &&
    draft.scope === scope &&
    !findTicket(haul.getState(), draft.id)
    ? draft
    : null;
}

export async function restoreDraft(
  phone: Phone,
  draft: PickupDraft,
  before: Ticket | null,
): Promise<OpenPickup> {
  const place = await findPlace(phone, draft, before);
  return {
    ...place,
    id: draft.id,
    before,
    text: draft.text,
    draft: { ...draft, restored: true },
  };
}

/** Opens a new ticket, or the correction of `before`, with whatever was left half typed. */
export async function openPickup(
  phone: Phone,
  target: Target,
  before: Ticket | null = null,
): Promise<OpenPickup> {
  const place = await findPlace(phone, target, before);
  const draft = await findDraft(phone, place, before);
  const sameTank = !target.tankId || target.tankId === draft?.tankId;
  if (draft && (before || (sameTank && isFromThisVisit(draft, phone.now())))) {
    return restoreDraft(phone, draft, before);
  }
  const { temperatureUnit } = phone;
  const text = before
    ? textOf(before, place.tank?.stickUnit ?? "number", temperatureUnit)
    : blankText(temperatureUnit);
  return {
    ...place,
    id: phone.newId(),
    before,
    text,
    draft: draft && { ...draft, restored: false },
  };
}

/** Moves the form to another tank or farm, taking along what has been typed. */
export async function movePickup(
  phone: Phone,
  from: OpenPickup,
  target: Target,
): Promise<OpenPickup> {
  const { before } = from;
  if (!before && isBlank(from.text)) return openPickup(phone, target);
  const place = await findPlace(phone, target, before);
  if (!before && place.producer?.id !== from.producer?.id) {
    await phone.drafts.discard(draftKey(from.producer?.id, undefined));
  }
  const text = textForStick(
    from.text,
    from.tank?.stickUnit,
    place.tank?.stickUnit,
  );
  return { ...from, ...place, text, draft: null, moved: true };
}

export async function startOver(
  phone: Phone,
  { producer, tank, before }: OpenPickup,
): Promise<OpenPickup> {
  await phone.drafts.discard(draftKey(producer?.id, before?.id));
  return openPickup(
    phone,
    before ?? { producerId: producer?.id, tankId: tank?.id },
    before,
  );
}

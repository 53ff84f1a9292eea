import * as z from "zod";
import { loadStatuses } from "../records/load";
import { stopStatuses } from "../stops";
import { fleetStatuses } from "../tracking/fleet-status";
import { endpoint } from "./endpoint";
import { byId } from "./shapes";

const point = z.object({ lat: z.number(), lng: z.number() });

const fleetHaulerSchema = z.object({
  shiftId: z.string(),
  haulerId: z.string(),
  name: z.string(),
  truckCode: z.string(),
  capacityLbs: z.int(),
  startedAt: z.string(),
  locationAllowed: z.boolean(),
  status: z.enum(fleetStatuses),
  /** These three are null until the shift's first ping. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: z.string().nullable(),
  load: z
    .object({
      id: z.string(),
      status: z.enum(loadStatuses),
      totalLbs: z.int(),
      scaleLbs: z.int(),
    })
    .nullable(),
});
export type FleetHauler = z.infer<typeof fleetHaulerSchema>;

const figuresSchema = z.object({
  onRoadLbs: z.int(),
  deliveredTodayLbs: z.int(),
  /** Flagged tickets that wait for review. */
  flaggedTickets: z.int(),
  heldItems: z.int(),
});
export type FleetFigures = z.infer<typeof figuresSchema>;

export const getFleet = endpoint({
  method: "GET",
  path: "/fleet",
  access: "office",
  summary: "Each hauler on shift, with their position, status and load",
  reply: z.object({
    haulers: z.array(fleetHaulerSchema),
    figures: figuresSchema,
    /** The server's time, for telling a ping's age on a computer whose clock is off. */
    now: z.string(),
  }),
});

const journeySchema = z.object({
  /** On the load that is underway. */
  ticketCount: z.int(),
  route: z
    .object({
      name: z.string(),
      farms: z.array(
        point.extend({ name: z.string(), status: z.enum(stopStatuses) }),
      ),
    })
    .nullable(),
  /** Oldest first. */
  pings: z.array(point.extend({ at: z.string() })),
});
export type Journey = z.infer<typeof journeySchema>;

export const getJourney = endpoint({
  method: "GET",
  path: "/fleet/:id",
  access: "office",
  summary: "A shift's recent pings, and the farms of the route it is working",
  params: byId,
  reply: journeySchema,
});

const mapSettingsSchema = z.object({
  tileUrl: z.string().nullable(),
  attribution: z.string().nullable(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;

export const getMapSettings = endpoint({
  method: "GET",
  path: "/map",
  access: "office",
  summary: "The tile server that the dairy has named, if any",
  reply: mapSettingsSchema,
});

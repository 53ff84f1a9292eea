import type { RouteProgress } from "@milkshed/domain/endpoints/routes";
import { MAX_STOPS, routePlanSchema } from "@milkshed/domain/records/masters";
import { formatDay } from "@milkshed/domain/time";
import * as z from "zod";
import { repeatTextSchema, suggestedUntil } from "./repeatText";

const plannedStopSchema = z.object({
  producerId: z.string(),
  producerName: z.string(),
  producerNo: z.string(),
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;

export const routeFormSchema = routePlanSchema
  .pick({ name: true, date: true })
  .extend({
    haulerId: z.string().min(1, "Pick a hauler"),
    plantId: z.string(),
    stops: z
      .array(plannedStopSchema)
      .min(1, "Add at least one stop")
      .max(MAX_STOPS, `A route takes at most ${MAX_STOPS} stops`),
    every: z.string(),
    until: z.string(),
    laterToo: z.boolean(),
  })
  // The `until` field is hidden while `every` is empty, so it must not fail then.
  .refine(
    (values) => !values.every || repeatTextSchema.safeParse(values).success,
    { path: ["until"], error: "Pick the last day" },
  );
export type RouteFormValues = z.infer<typeof routeFormSchema>;

type RoutePlan = Pick<
  RouteProgress,
  "name" | "date" | "haulerId" | "plantId" | "stops"
>;

function getPlannedStops(route: RouteProgress): PlannedStop[] {
  return route.progress.filter(({ planned }) => planned);
}

export function getInitialValues(
  date: string,
  route?: RouteProgress,
): RouteFormValues {
  return {
    name: route?.name ?? "",
    date,
    haulerId: route?.haulerId ?? "",
    plantId: route?.plantId ?? "",
    stops: route ? getPlannedStops(route) : [],
    every: "",
    until: suggestedUntil(date),
    laterToo: false,
  };
}

export function toRoutePlan({
  name,
  date,
  haulerId,
  plantId,
  stops,
}: RouteFormValues): RoutePlan {
  return {
    name,
    date,
    haulerId,
    plantId: plantId || null,
    stops: stops.map(({ producerId }) => producerId),
  };
}

/** Returns the fields of `edited` that differ from `initial`, so that a save leaves a colleague's change to the others intact. */
export function getChangedFields(
  initial: RoutePlan,
  edited: RoutePlan,
): Partial<RoutePlan> {
  const changed = Object.entries(edited).filter(
    ([field, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(initial[field as keyof RoutePlan]),
  );
  return Object.fromEntries(changed);
}

/** Describes `route` for a `ConflictNotice`. */
export function describeRoute(route: RouteProgress): string[] {
  if (!route.active) return ["been deactivated"];
  const stopNames = getPlannedStops(route).map((stop) => stop.producerName);
  return [
    `the name ${route.name}`,
    `the date ${formatDay(route.date)}`,
    `the hauler ${route.haulerName}`,
    route.plantName ? `the plant ${route.plantName}` : "no usual plant",
    stopNames.length > 0 ? `the stops ${stopNames.join(", ")}` : "no stops",
  ];
}

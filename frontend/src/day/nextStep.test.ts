import { expect, it } from "vitest";
import type { HaulView } from "@/sync/views";
import {
  aHaul,
  aLoad,
  aRoute,
  aTicket,
  DAWN,
  pendingStop,
  pickedUpStop,
  skippedStop,
} from "../../../test/support/haul-views";
import { nextRouteStop, type NextStep, nextStep } from "./nextStep";

const underway = [
  aRoute("North", [pickedUpStop("a"), pendingStop("b", 10_000)]),
];
const finished = [aRoute("North", [pickedUpStop("a"), skippedStop("b")])];
const holding = (lbs: number) => aLoad([aTicket("a", lbs)]);
const northLoad = aLoad([aTicket("a", 100, { routeId: "North" })]);
const southRoute = aRoute("South", [pendingStop("c", 100)]);

it.each<[string, NextStep["kind"], Partial<HaulView>]>([
  ["off shift", "startShift", { shift: null, routes: underway }],
  [
    "with a stop that just fits",
    "pickUp",
    { routes: underway, load: holding(40_000) },
  ],
  [
    "with a stop that will not fit",
    "makeRoom",
    { routes: underway, load: holding(40_001) },
  ],
  [
    "with a farm larger than the empty truck",
    "pickUp",
    { routes: [aRoute("Big", [pendingStop("a", 60_000)])] },
  ],
  [
    "between two plants",
    "finishDelivery",
    { routes: underway, load: { ...holding(100), status: "delivering" } },
  ],
  ["after the last stop", "deliver", { routes: finished, load: holding(100) }],
  [
    "after the last stop with every ticket voided",
    "cancelEmptyLoad",
    { routes: finished, load: aLoad([]) },
  ],
  [
    "before a route to another plant",
    "deliver",
    {
      routes: [...finished, { ...southRoute, plantId: "other" }],
      load: northLoad,
    },
  ],
  [
    "before a route to the same plant",
    "pickUp",
    { routes: [...finished, southRoute], load: northLoad },
  ],
  ["after the last delivery", "endShift", { routes: finished }],
  ["with no route", "pickUpAnywhere", {}],
  ["with no route and room left", "pickUpAnywhere", { load: holding(100) }],
  ["with no route and a full truck", "deliver", { load: holding(50_000) }],
  [
    "on a second shift, the route done on the first",
    "pickUpAnywhere",
    {
      routes: [
        aRoute("Early", [pickedUpStop("a", "2027-01-07T01:00:00-06:00")]),
      ],
    },
  ],
])("%s, the next step is %s", (_when, kind, state) => {
  const haul = aHaul(state);
  expect(nextStep(haul, nextRouteStop(haul, Date.parse(DAWN), null)).kind).toBe(
    kind,
  );
});

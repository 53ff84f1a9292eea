import { HOUR } from "@milkshed/domain/time";
import { expect, it } from "vitest";
import {
  aDelivery,
  aLoad,
  aRoute,
  aShift,
  aTicket,
  skippedStop,
} from "../../../test/support/haul-views";
import {
  isPartDelivered,
  getLbsAboard,
  lbsByProducer,
  mayCorrect,
} from "./loads";
import { summarizeShift } from "./shiftSummary";

const tickets = [
  aTicket("a", 20_000),
  aTicket("b", 15_000),
  aTicket("c", 9000, { voided: true }),
  aTicket("a", 5000),
];

it("gives a farm with two tanks one share of the tanker, and a voided ticket none", () => {
  expect([...lbsByProducer(aLoad(tickets))]).toEqual([
    ["a", 25_000],
    ["b", 15_000],
  ]);
});

it("treats a split load with only its first delivery in as milk aboard, not as a variance", () => {
  const after = (lbs: number) =>
    aLoad(tickets, { status: "delivering", deliveries: [aDelivery(lbs)] });
  expect(isPartDelivered(after(26_000))).toBe(true);
  expect(getLbsAboard(after(26_000))).toBe(14_000);
  expect(isPartDelivered(after(39_900))).toBe(false);
  expect(getLbsAboard(after(40_100))).toBe(0);
});

it("lets a delivery be corrected until the load closes, and after that only if it was refused", () => {
  const closed = aLoad(tickets, { status: "closed" });
  expect(
    mayCorrect(aLoad(tickets, { status: "delivering" }), aDelivery(1)),
  ).toBe(true);
  expect(mayCorrect(closed, aDelivery(1))).toBe(false);
  expect(mayCorrect(closed, aDelivery(1, { syncState: "error" }))).toBe(true);
});

it("sums up a shift from its own loads and skips alone", () => {
  const own = aLoad(tickets, {
    deliveries: [aDelivery(39_900), aDelivery(500, { voided: true })],
  });
  const haul = {
    loads: [aLoad([aTicket("z", 7000)], { shiftId: "earlier" }), own],
    routes: [
      aRoute("North", [
        skippedStop("d"),
        skippedStop("e", "2027-01-06T12:00:00Z"),
      ]),
    ],
  };
  const shift = aShift({ endOdo: 1142, endedAt: "2027-01-07T13:00:00-06:00" });
  expect(summarizeShift(haul, shift, 0)).toEqual({
    loads: [own],
    tickets: 3,
    farms: 2,
    skipped: 1,
    pickedUpLbs: 40_000,
    deliveredLbs: 39_900,
    milliseconds: 8 * HOUR,
    distance: 142,
  });
});

it("does not count shrink as milk aboard", () => {
  const load = aLoad(tickets, {
    status: "delivering",
    deliveries: [aDelivery(39_900)],
  });
  expect(getLbsAboard(load)).toBe(0);
});

import { dayOf } from "@milkshed/domain/time";
import { describe, expect, it } from "vitest";
import {
  aHaul,
  aLoad,
  aRoute,
  aShift,
  aTicket,
  DAWN,
  pendingStop,
  pickedUpStop,
} from "../../../test/support/haul-views";
import {
  nextStop,
  overflowOn,
  routesAhead,
  routesInTurn,
  routesToday,
  stopAt,
} from "./routes";

const now = Date.parse(DAWN);
const names = (routes: { name: string }[]) => routes.map(({ name }) => name);

describe("the routes on Today", () => {
  it.each([
    [
      "back",
      "2026-10-31",
      "2026-10-31T22:00:00-05:00",
      "2026-11-01T06:00:00-06:00",
    ],
    [
      "forward",
      "2027-03-13",
      "2027-03-13T22:00:00-06:00",
      "2027-03-14T06:00:00-05:00",
    ],
  ])(
    "keep a night shift's route until 06:00 when the clocks go %s, with each ticket on its own date",
    (_way, date, evening, morning) => {
      const routes = [
        aRoute("Begun", [pickedUpStop("a", evening), pendingStop("b")], date),
        aRoute("Done", [pickedUpStop("c", morning)], date),
        aRoute("Not begun", [pendingStop("d")], date),
      ];
      const haul = aHaul({ routes, shift: aShift({ startedAt: evening }) });
      expect(routesToday(haul, Date.parse(morning))).toEqual(routes);
      expect(dayOf(evening, haul.dairy.timeZone)).toBe(date);
      expect(dayOf(morning, haul.dairy.timeZone)).toBe(morning.slice(0, 10));
    },
  );

  const routes = [
    aRoute(
      "Finished",
      [pickedUpStop("a", "2027-01-06T12:00:00Z")],
      "2027-01-06",
    ),
    aRoute(
      "Left over",
      [pickedUpStop("b", "2027-01-06T13:00:00Z"), pendingStop("c")],
      "2027-01-06",
    ),
    aRoute("Never run", [pendingStop("d")], "2027-01-06"),
    aRoute("Fresh", [pendingStop("e")]),
    aRoute("Tomorrow's", [pendingStop("f")], "2027-01-08"),
    aRoute("Later", [pendingStop("g")], "2027-01-09"),
  ];

  it("keep only an unfinished one from yesterday, and put it after today's", () => {
    expect(names(routesInTurn(aHaul({ routes }), now))).toEqual([
      "Fresh",
      "Left over",
    ]);
  });

  it("go by the dairy's date, not by UTC's", () => {
    const evening = Date.parse("2027-01-07T23:30:00-06:00");
    const haul = aHaul({ routes, shift: null });
    expect(names(routesToday(haul, evening))).toEqual(["Left over", "Fresh"]);
    expect(names(routesAhead(haul, evening))).toEqual(["Tomorrow's"]);
  });

  it("start with the one that the hauler has begun", () => {
    const haul = aHaul({
      routes: [
        aRoute("A", [pendingStop("a")]),
        aRoute("B", [pickedUpStop("b"), pendingStop("c")]),
      ],
    });
    expect(names(routesInTurn(haul, now))).toEqual(["B", "A"]);
  });
});

describe("the farm that the truck is at", () => {
  const north = (metres: number) => ({ lat: 44 + metres / 111_195, lng: -90 });
  const farm = (id: string, metres: number) => ({
    id,
    name: id,
    producerNo: id,
    active: true,
    ...north(metres),
  });
  const haul = aHaul({
    producers: { a: farm("a", 0), b: farm("b", 5000), c: farm("c", 5300) },
  });
  const stops = [pendingStop("a"), pendingStop("b"), pendingStop("c")];

  it("is the nearest within 500 m", () => {
    expect(stopAt(haul, stops, north(5200))?.producerId).toBe("c");
    expect(stopAt(haul, stops, north(499))?.producerId).toBe("a");
    expect(stopAt(haul, stops, north(501))).toBeUndefined();
    expect(stopAt(haul, stops, null)).toBeUndefined();
  });

  it("comes next, even out of order", () => {
    expect(nextStop(haul, stops, north(5000))?.producerId).toBe("b");
    expect(nextStop(haul, stops, north(2500))?.producerId).toBe("a");
  });

  it("once picked up, gives way to neither its neighbour nor its own stop on a later route", () => {
    const twice = [
      pendingStop("a"),
      pickedUpStop("b"),
      pendingStop("c"),
      pendingStop("b"),
    ];
    expect(nextStop(haul, twice, north(5000))?.producerId).toBe("a");
  });
});

describe("will it fit", () => {
  const first = pendingStop("a", 12_000);
  const last = pendingStop("c", 8000);
  const route = aRoute("North", [
    pickedUpStop("z"),
    first,
    pendingStop("no history"),
    last,
  ]);
  const carrying = (lbs: number) => aHaul({ load: aLoad([aTicket("z", lbs)]) });

  it("says nothing when the usual weights fill the truck exactly", () => {
    expect(overflowOn(carrying(30_000), route, first)).toBeNull();
  });

  it("names the stop where the room runs out, in the order the hauler is going", () => {
    expect(overflowOn(carrying(30_001), route, first)).toEqual({
      stop: last,
      overLbs: 1,
    });
    expect(overflowOn(carrying(30_001), route, last)?.stop).toBe(first);
  });

  it("counts a load that is being delivered as gone", () => {
    const haul = aHaul({
      load: aLoad([aTicket("z", 49_000)], { status: "delivering" }),
    });
    expect(overflowOn(haul, route, first)).toBeNull();
  });
});

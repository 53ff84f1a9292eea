import { expect, test } from "vitest";
import { SECOND } from "../time";
import { moveMarker } from "./marker";

const START = Date.parse("2027-01-07T10:00:00Z");

/** Where a truck driving north at 20 m/s is, dated by a clock that may be off. */
const pingAt = (seconds, clockError = 0) => ({
  lat: 44 + (20 * seconds) / 111_195,
  lng: -90.2,
  at: START + (seconds + clockError) * SECOND,
});

function follow() {
  let marker = null;
  /** Answers with the second of the drive that the marker shows, and the time that it claims. */
  return (arrival, ...pings) => {
    marker = moveMarker(marker, pings, START + arrival * SECOND);
    return {
      shows: Math.round(((marker.lat - 44) * 111_195) / 20),
      claims: (marker.seenAt - START) / SECOND,
    };
  };
}

test.each([
  ["newest first", 0, -1],
  ["oldest first", 0, 1],
  ["newest first, from a fast clock", 86_400, -1],
  ["oldest first, from a fast clock", 86_400, 1],
])("hours of backlog sent %s never take the marker back", (_, error, order) => {
  const send = follow();
  send(20_000, pingAt(20_000, error));
  const starts = [0, 3000, 6000, 9000, 12_000].sort((a, b) => order * (a - b));
  starts.forEach((start, index) => {
    const batch = Array.from({ length: 100 }, (_, n) =>
      pingAt(start + 30 * n, error),
    );
    expect(send(20_001 + index, ...batch)).toEqual({
      shows: 20_000,
      claims: 20_000,
    });
  });
});

test.each([
  ["dated next century", { at: Date.parse("2127-01-01") }],
  ["dated 1970", { at: 0 }],
  ["in another state", { lat: 31 }],
  ["at 0, 0", { lat: 0, lng: 0 }],
])(
  "a ping %s leaves the marker, and the next good one moves it",
  (_, fault) => {
    const send = follow();
    send(0, pingAt(0));
    expect(send(30, { ...pingAt(30), ...fault }).shows).toBe(0);
    expect(send(60, pingAt(60))).toEqual({ shows: 60, claims: 60 });
    expect(send(120, pingAt(90), { ...pingAt(120), ...fault }).shows).toBe(90);
  },
);

test("a first ping with an impossible time does not freeze the marker", () => {
  const send = follow();
  send(0, pingAt(0, 1e9));
  expect(send(30, pingAt(30))).toEqual({ shows: 30, claims: 30 });
});

test("a first ping in the wrong place is overruled by two that agree", () => {
  const send = follow();
  send(0, { ...pingAt(0), lat: 31 });
  send(30, pingAt(30));
  expect(send(60, pingAt(60)).shows).toBe(60);
});

test.each([-86_400, -3600, -180, 3600, 86_400])(
  "a clock that jumps %i s is followed by its second ping, and when it is put right",
  (error) => {
    const send = follow();
    send(0, pingAt(0));
    send(30, pingAt(30, error));
    for (const second of [60, 90, 390])
      expect(send(second, pingAt(second, error))).toEqual({
        shows: second,
        claims: second,
      });
    expect(send(420, pingAt(420))).toEqual({ shows: 420, claims: 420 });
  },
);

test("a clock a few minutes fast is believed, and the marker's time still never goes back", () => {
  const send = follow();
  const seen = [180, 180, 180, 0, 0].map((error, n) =>
    send(30 * n, pingAt(30 * n, error)),
  );
  expect(seen.map(({ shows }) => shows)).toEqual([0, 30, 60, 90, 120]);
  seen
    .slice(1)
    .forEach(({ claims }, n) => expect(claims).toBeGreaterThan(seen[n].claims));
});

test("a ping that was delayed keeps its own time", () => {
  const send = follow();
  send(0, pingAt(0));
  expect(send(1500, pingAt(30))).toEqual({ shows: 30, claims: 30 });
});

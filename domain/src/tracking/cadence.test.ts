import { describe, expect, test } from "vitest";
import { HOUR, SECOND } from "../time";
import { applyCadence } from "./cadence";

const START = Date.parse("2027-01-07T10:00:00Z");

const fixAt = (seconds, metresNorth, more = {}) => ({
  lat: 44.6 + metresNorth / 111_195,
  lng: -90.2,
  at: START + seconds * SECOND,
  accuracy: 8,
  speed: null,
  ...more,
});
const eachSecond = (count, make) =>
  Array.from({ length: count }, (_, s) => make(s));

/** The seconds of the pings, with the cadence stored and read back between fixes. */
function pingTimes(fixes, clockAt = (fix) => fix.now ?? fix.at) {
  let stored = "{}";
  return fixes.flatMap((fix) => {
    const { cadence, due } = applyCadence(
      JSON.parse(stored),
      [fix],
      clockAt(fix),
    );
    stored = JSON.stringify(cadence);
    return due.map(({ at }) => (at - START) / SECOND);
  });
}

describe("the cadence", () => {
  test("makes one ping per 30 s of fixes that arrive every second", () => {
    expect(pingTimes(eachSecond(100, (s) => fixAt(s, 20 * s)))).toEqual([
      0, 30, 60, 90,
    ]);
  });

  test("makes one ping of a fix that arrives three times", () => {
    const fix = fixAt(0, 0);
    const later = { ...fix, now: fix.at + HOUR };
    expect(pingTimes([fix, fix, later])).toEqual([0]);
    expect(applyCadence({}, [fix, fix, fix], fix.at).due).toHaveLength(1);
  });

  test("makes one ping per 5 minutes of a parked truck whose fix wanders 20 m", () => {
    const parked = eachSecond(1000, (s) =>
      fixAt(s, 20 * Math.cos(s), { speed: 2 }),
    );
    expect(pingTimes(parked)).toEqual([0, 300, 600, 900]);
  });

  test.each([null, 0, -1])(
    "counts a truck as moving when its speed is %s",
    (speed) => {
      expect(
        pingTimes(eachSecond(61, (s) => fixAt(s, 15 * s, { speed }))),
      ).toEqual([0, 30, 60]);
    },
  );

  test("shows where a truck stopped, and pings as soon as it pulls away", () => {
    const metres = (s) => 20 * (Math.min(s, 40) + Math.max(0, s - 200));
    expect(pingTimes(eachSecond(240, (s) => fixAt(s, metres(s))))).toEqual([
      0, 30, 60, 90, 203, 233,
    ]);
  });

  test("keeps to 30 s when the system hands over fixes in a jumbled batch", () => {
    const [first, ...rest] = eachSecond(91, (s) => fixAt(s, 20 * s));
    const { cadence } = applyCadence({}, [first], first.at);
    const { due } = applyCadence(cadence, rest.reverse(), START + 90 * SECOND);
    expect(due.map(({ at }) => (at - START) / SECOND)).toEqual([30, 60, 90]);
  });

  test.each([-3600, 3600])("carries on when the clock jumps %i s", (jump) => {
    const fixes = eachSecond(111, (s) => fixAt(s < 50 ? s : s + jump, 20 * s));
    expect(pingTimes(fixes)).toEqual([0, 30, 50 + jump, 80 + jump, 110 + jump]);
  });

  test("carries on when fixes are dated by satellite and the clock is an hour slow", () => {
    const fixes = eachSecond(61, (s) => fixAt(s, 20 * s));
    expect(pingTimes(fixes, (fix) => fix.at - HOUR)).toHaveLength(3);
  });
});

describe("a fix that is not to be trusted", () => {
  test.each([
    ["leaps", { lat: 45 }],
    ["is at 0, 0", { lat: 0, lng: 0 }],
    ["is not a number", { lat: NaN }],
    ["comes from a cell tower", { accuracy: 3000 }],
  ])("makes no ping when it %s", (_, fault) => {
    const fixes = eachSecond(40, (s) =>
      fixAt(s, 20 * s, s === 30 ? fault : {}),
    );
    expect(pingTimes(fixes)).toEqual([0, 31]);
  });

  test("makes no ping when it was cached before the shift", () => {
    expect(
      pingTimes([fixAt(-3600, 9000, { now: START }), fixAt(2, 0)]),
    ).toEqual([2]);
  });

  test("is believed once the fixes after it agree", () => {
    const fixes = eachSecond(100, (s) => fixAt(s, s < 25 ? 0 : 80_000));
    expect(pingTimes(fixes)).toEqual([0, 35, 65]);
  });
});

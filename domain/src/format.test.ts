import { expect, test } from "vitest";
import {
  formatDistance,
  formatLbs,
  formatReading,
  formatTemperature,
  formatTruck,
  plural,
} from "./format";

test("counts have thousands separators and the right plural", () => {
  expect([0, 1, 12_486].map(formatLbs)).toEqual([
    "0 lbs",
    "1 lb",
    "12,486 lbs",
  ]);
  expect(plural(2, "delivery", "deliveries")).toBe("2 deliveries");
});

test("a reading is written as its stick shows it", () => {
  expect(formatReading(41.53125, "inches32")).toBe("41 17/32 in");
  expect(formatReading(41, "inches32")).toBe("41 in");
  expect(formatReading(41.3, "inches32")).toBe("41.3 in");
  expect(formatReading(1250, "millimetres")).toBe("1,250 mm");
  expect(formatReading(32.3, "number")).toBe("32.3");
});

test("a temperature has one decimal in either unit", () => {
  expect(formatTemperature(3.4, "C")).toBe("3.4 °C");
  expect(formatTemperature(3.4, "F")).toBe("38.1 °F");
});

test("a distance is as exact as its size deserves", () => {
  const metres = [42, 3862, 250_000];
  expect(metres.map((far) => formatDistance(far, "km"))).toEqual([
    "40 m",
    "3.9 km",
    "250 km",
  ]);
  expect(metres.map((far) => formatDistance(far, "mi"))).toEqual([
    "140 ft",
    "2.4 mi",
    "155 mi",
  ]);
});

test("a truck is called Truck once", () => {
  expect(["12", "Truck 12"].map(formatTruck)).toEqual(["Truck 12", "Truck 12"]);
});

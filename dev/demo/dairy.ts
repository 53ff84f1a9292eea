import type { Dairy, Plant, Truck } from "@milkshed/domain/records/masters";
import { type DemoFarm, farm, farmsAround } from "./farms";
import { demoId } from "./ids";
import { type Login, simulatedHauler, testHauler } from "./people";

/** An invented dairy in central Wisconsin. */
export const demoDairy: Dairy = {
  name: "Cloverbelt Creamery Co-op",
  timeZone: "America/Chicago",
  temperatureUnit: "C",
  distanceUnit: "mi",
};

function plant(name: string, barcode: string, lat: number, lng: number): Plant {
  return {
    id: demoId("plant", barcode),
    active: true,
    name,
    barcode,
    lat,
    lng,
  };
}

function truck(code: number, capacityLbs: number): Truck {
  return {
    id: demoId("truck", code),
    active: true,
    code: String(code),
    barcode: `TRK-${code}`,
    capacityLbs,
  };
}

const riverside = plant("Riverside Plant", "PLT-1", 44.41, -89.86);
const hilltop = plant("Hilltop Cheese", "PLT-2", 44.79, -90.08);
const northwoods = plant("Northwoods Butter", "PLT-3", 45.13, -89.42);

export const plants = [riverside, hilltop, northwoods];

/** A route that is run every day. */
export interface Run {
  name: string;
  hauler: Login;
  truck: Truck;
  plant: Plant;
  farms: DemoFarm[];
}

const testTruck = truck(12, 50_000);

const line = (
  fromReading: number,
  toReading: number,
): { reading: number; lbs: number }[] =>
  [fromReading, toReading].map((reading) => ({ reading, lbs: reading * 100 }));

export const cloverBend = farm(
  "00233",
  "Clover Bend Dairy",
  { lat: 44.612, lng: -90.268 },
  [{ usualLbs: 6_900 }],
);

const testRuns: Run[] = [
  {
    name: "North Ridge",
    hauler: testHauler,
    truck: testTruck,
    plant: riverside,
    farms: [
      farm("00342", "Birch Hollow Farm", { lat: 44.701, lng: -90.221 }, [
        { usualLbs: 8_200 },
      ]),
      farm("00095", "Stone Fence Dairy", { lat: 44.738, lng: -90.262 }, [
        { usualLbs: 6_600 },
      ]),
      farm("00276", "Maple Run Farm", { lat: 44.772, lng: -90.335 }, [
        { usualLbs: 5_900, stickUnit: "millimetres" },
      ]),
      farm("00417", "Alder Creek Dairy", { lat: 44.741, lng: -90.398 }, [
        { usualLbs: 12_300 },
      ]),
      farm("00508", "Twin Silo Farm", { lat: 44.676, lng: -90.371 }, [
        { usualLbs: 4_100 },
        { usualLbs: 2_700 },
      ]),
      cloverBend,
    ],
  },
  {
    name: "Valley Road",
    hauler: testHauler,
    truck: testTruck,
    plant: hilltop,
    farms: [
      farm("00010", "Round Barn Dairy", { lat: 44.668, lng: -90.081 }, [
        { usualLbs: 1_500, stickUnit: "number", chart: line(10, 20) },
      ]),
      farm("00600", "Big Prairie Dairy", { lat: 44.702, lng: -90.012 }, [
        { usualLbs: 42_000, stickUnit: "number", chart: line(10, 600) },
      ]),
      farm("00184", "Willow Flat Dairy", { lat: 44.749, lng: -90.027 }, [
        { usualLbs: 3_800 },
      ]),
    ],
  },
];

const simulatedRuns: Run[] = [
  {
    name: "Yellow River",
    driver: "Miguel Reyes",
    truck: truck(7, 52_000),
    plant: riverside,
    lat: 44.44,
    lng: -90.13,
  },
  {
    name: "Portage Loop",
    driver: "Kit Sorensen",
    truck: truck(21, 55_000),
    plant: riverside,
    lat: 44.56,
    lng: -89.42,
  },
  {
    name: "Thorp West",
    driver: "Lee Xiong",
    truck: truck(4, 52_000),
    plant: hilltop,
    lat: 44.96,
    lng: -90.78,
  },
  {
    name: "Medford Run",
    driver: "Sam Decker",
    truck: truck(9, 52_000),
    plant: hilltop,
    lat: 45.14,
    lng: -90.3,
  },
  {
    name: "Antigo Flats",
    driver: "Jo Marquardt",
    truck: truck(15, 55_000),
    plant: northwoods,
    lat: 45.17,
    lng: -89.15,
  },
  {
    name: "Rib Mountain",
    driver: "Tess Albright",
    truck: truck(18, 52_000),
    plant: northwoods,
    lat: 44.95,
    lng: -89.85,
  },
].map(({ driver, lat, lng, ...run }, index) => ({
  ...run,
  hauler: simulatedHauler(driver),
  farms: farmsAround({ lat, lng }, index),
}));

export const runs = [...testRuns, ...simulatedRuns];
export const simulatedHaulers = simulatedRuns.map(({ hauler }) => hauler);
export const trucks = [
  ...new Set(runs.map((run) => run.truck)),
  truck(23, 36_000),
];

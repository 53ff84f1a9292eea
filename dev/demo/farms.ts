import type { Point } from "@milkshed/domain/geo";
import type { ChartRow } from "@milkshed/domain/records/masters";
import type { StickUnit } from "@milkshed/domain/units";
import { chance, demoId } from "./ids";

export interface DemoTank {
  id: string;
  barcode: string;
  stickUnit: StickUnit;
  chart: ChartRow[];
  usualLbs: number;
}

export interface DemoFarm extends Point {
  id: string;
  producerNo: string;
  name: string;
  tanks: DemoTank[];
}

/** The chart of a tank that is a cylinder on its side: a row to each 32nd, or to each millimetre. */
export function cylinderChart(
  stickUnit: StickUnit,
  capacityLbs: number,
  rows: number,
): ChartRow[] {
  const [first, step] = stickUnit === "millimetres" ? [50, 1] : [2, 1 / 32];
  const diameter = 2 * first + rows * step;
  return Array.from({ length: rows }, (_, row) => {
    const reading = first + row * step;
    const angle = 2 * Math.acos(1 - (2 * reading) / diameter);
    return {
      reading,
      lbs: Math.round(
        (capacityLbs * (angle - Math.sin(angle))) / (2 * Math.PI),
      ),
    };
  });
}

type TankPlan = Pick<DemoTank, "usualLbs"> &
  Partial<Pick<DemoTank, "stickUnit" | "chart">>;

export function farm(
  producerNo: string,
  name: string,
  { lat, lng }: Point,
  plans: TankPlan[],
): DemoFarm {
  const tanks = plans.map(
    ({ usualLbs, stickUnit = "inches32", chart }, index) => ({
      id: demoId("tank", producerNo, index),
      barcode: `T-${producerNo}-${index + 1}`,
      stickUnit,
      usualLbs,
      chart:
        chart ??
        cylinderChart(
          stickUnit,
          usualLbs * 1.6,
          32 * Math.round(44 + usualLbs / 1000) + 1,
        ),
    }),
  );
  return { id: demoId("farm", producerNo), producerNo, name, lat, lng, tanks };
}

const names =
  `Oak Knoll Farm; Long Meadow Dairy; Red Gate Farm; Schultz Brothers; Müller Homestead; Pine Grove Holsteins;
  Nowak Family Farm; Sandhill Acres; Tamarack Dairy; Yoder Farm; Eau Pleine Jerseys; Haas & Sons; Windy Crest Dairy;
  O'Brien Acres; Sunrise View Farm; Zimmerman Dairy; Cedar Lane Farm; Rock Creek Holsteins; Weber Homestead; Prairie Rose Dairy;
  Lang Farms; Fox Hollow Dairy; Martin's Meadow; Rib River Dairy; Borchardt Farm; Hickory Hill Jerseys; Novak Acres;
  Blue Heron Dairy; Kaiser Farms; Trillium Dairy; Peterson Family Farm; Granite Ridge Holsteins; Mill Creek Dairy; Jankowski Farm;
  Sugar Bush Acres; Hoffman Dairy; Crane Marsh Farm; Larson Guernseys; Buena Vista Dairy; Wojcik Brothers; Plover Bend Farm;
  Goldenrod Dairy; Engel Homestead; Black River Holsteins; Stoltzfus Farm; Aspen Ridge Dairy; Meyer Farms; Four Winds Dairy`.split(
    /;\s+/,
  );

const FARMS_PER_RUN = 8;

/** The farms of one run, in a loop around a town. */
export function farmsAround(town: Point, run: number): DemoFarm[] {
  return names
    .slice(run * FARMS_PER_RUN, (run + 1) * FARMS_PER_RUN)
    .map((name, stop) => {
      const angle =
        (2 * Math.PI * (stop + chance(name, "angle") * 0.6)) / FARMS_PER_RUN;
      const reach = 0.05 + 0.06 * chance(name, "reach");
      const place = {
        lat: Number((town.lat + reach * Math.sin(angle)).toFixed(5)),
        lng: Number((town.lng + 1.4 * reach * Math.cos(angle)).toFixed(5)),
      };
      const usualLbs = 100 * Math.round(30 + 45 * chance(name, "size"));
      const stickUnit = stop === 5 ? "millimetres" : "inches32";
      const tanks = stop === 2 ? [usualLbs * 0.6, usualLbs * 0.4] : [usualLbs];
      const producerNo = String(
        700 + 7 * (run * FARMS_PER_RUN + stop),
      ).padStart(5, "0");
      return farm(
        producerNo,
        name,
        place,
        tanks.map((lbs) => ({ usualLbs: lbs, stickUnit })),
      );
    });
}

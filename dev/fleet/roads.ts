import { metresBetween, type Point } from "@milkshed/domain/geo";

const METRES_BETWEEN_TURNS = 6000;

export interface Road {
  metres: number;
  /** The place this far along, or the road's end. */
  at(metres: number): Point;
}

function between(from: Point, to: Point, north: number, east = north): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * north,
    lng: from.lng + (to.lng - from.lng) * east,
  };
}

/** Wisconsin's farm roads follow the survey's grid, so a drive is a staircase of square turns. */
export function roadBetween(from: Point, to: Point): Road {
  const steps = Math.ceil(metresBetween(from, to) / METRES_BETWEEN_TURNS);
  const stretches = Array.from({ length: steps }, (_, step) => {
    const [start, end] = [step / steps, (step + 1) / steps];
    const corner = between(from, to, end, start);
    return [
      { a: between(from, to, start), b: corner },
      { a: corner, b: between(from, to, end) },
    ];
  })
    .flat()
    .map(({ a, b }) => ({ a, b, length: metresBetween(a, b) }));

  return {
    metres: stretches.reduce((sum, { length }) => sum + length, 0),
    at(metres) {
      let left = metres;
      for (const { a, b, length } of stretches) {
        if (left < length) return between(a, b, left / length);
        left -= length;
      }
      return { lat: to.lat, lng: to.lng };
    },
  };
}

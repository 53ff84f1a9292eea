import type { Point } from "@milkshed/domain/geo";
import { create } from "zustand";
import { persist } from "zustand/middleware";

interface Conditions {
  place: Point;
  noSignal: boolean;
  lowBattery: boolean;
  locationDenied: boolean;
}

/** The test hauler's yard, on the edge of Marshfield. */
const yard = { lat: 44.684, lng: -90.193 };

/** The world around the pretend phone. The dev controls change it, and the stand-ins report it. */
export const useConditions = create<Conditions>()(
  persist(
    (): Conditions => ({
      place: yard,
      noSignal: false,
      lowBattery: false,
      locationDenied: false,
    }),
    { name: "milkshed.dev" },
  ),
);

/** Hears each change of one condition, until the returned function is called. */
export function onCondition<Name extends keyof Conditions>(
  name: Name,
  listener: (value: Conditions[Name]) => void,
): () => void {
  return useConditions.subscribe((now, before) => {
    if (now[name] !== before[name]) listener(now[name]);
  });
}

import type { Point } from "@milkshed/domain/geo";
import { useStore } from "zustand";
import { useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";

/** The position that a ticket saved now would carry. It follows each fix, and lapses when they stop. */
export function useTruckPosition(): Point | null {
  const { tracker } = useHauler();
  useStore(tracker.store, ({ fix }) => fix);
  useNow();
  return tracker.position();
}

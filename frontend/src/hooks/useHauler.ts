import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { HaulerRuntime } from "@/runtime/haulerRuntime";
import type { HaulView, QueueState } from "@/sync/views";

export const HaulerContext = createContext<HaulerRuntime | null>(null);

export function useHauler(): HaulerRuntime {
  const hauler = useContext(HaulerContext);
  if (!hauler) throw new Error("No hauler is signed in.");
  return hauler;
}

export function useHaul(): HaulView {
  return useStore(useHauler().haul);
}

export function useQueue(): QueueState {
  return useStore(useHauler().queue);
}

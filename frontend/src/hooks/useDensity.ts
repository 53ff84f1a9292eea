import { createContext, useContext } from "react";
import type { DensityName } from "@/constants/metrics";

/** The portal wraps itself in `<Density value="desk">`; everything else is sized for gloves. */
export const Density = createContext<DensityName>("phone");

export function useDensity(): DensityName {
  return useContext(Density);
}

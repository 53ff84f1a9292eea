import type { Dairy } from "@milkshed/domain/records/masters";
import { unsetDairy } from "@milkshed/domain/unset-dairy";
import { createContext, useContext, useMemo } from "react";
import { usePreferences } from "@/stores/preferences";

export const DairyContext = createContext<Dairy>(unsetDairy);

/** The dairy's name and time zone, with the units that this user prefers. */
export function useDairy(): Dairy {
  const dairy = useContext(DairyContext);
  const temperatureUnit =
    usePreferences((chosen) => chosen.temperatureUnit) ?? dairy.temperatureUnit;
  const distanceUnit =
    usePreferences((chosen) => chosen.distanceUnit) ?? dairy.distanceUnit;
  return useMemo(
    () => ({ ...dairy, temperatureUnit, distanceUnit }),
    [dairy, temperatureUnit, distanceUnit],
  );
}

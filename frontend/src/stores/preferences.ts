import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface Preferences {
  theme: "system" | "day" | "night";
  /** Null follows the dairy's default. */
  temperatureUnit: "C" | "F" | null;
  /** Null follows the dairy's default. */
  distanceUnit: "mi" | "km" | null;
}

/** Choices that belong to this device and outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      theme: "system",
      temperatureUnit: null,
      distanceUnit: null,
    }),
    {
      name: "milkshed.preferences",
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

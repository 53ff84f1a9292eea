import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMemo } from "react";
import { useUser } from "@/hooks/useUser";
import type { Drafts } from "@/sync/haulSync";

/** This user's half-typed messages, kept in the browser. */
export function useOfficeDrafts(): Drafts {
  const prefix = `milkshed.draft.${useUser().id}.`;
  return useMemo(
    () => ({
      read: async (key) =>
        JSON.parse((await AsyncStorage.getItem(prefix + key)) ?? "null"),
      write: (key, draft) =>
        AsyncStorage.setItem(prefix + key, JSON.stringify(draft)),
      discard: (key) => AsyncStorage.removeItem(prefix + key),
    }),
    [prefix],
  );
}

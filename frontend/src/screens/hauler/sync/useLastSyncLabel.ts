import { dayOf, formatMoment, formatTime } from "@milkshed/domain/time";
import { useStore } from "zustand";
import { useDairy } from "@/hooks/useDairy";
import { useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";

/** "Last synced 5:12 AM", with the date when that was not today. */
export function useLastSyncLabel(): string {
  const syncedAt = useStore(useHauler().queue, (queue) => queue.lastSyncedAt);
  const { timeZone } = useDairy();
  const today = dayOf(useNow(), timeZone);
  if (syncedAt === null) return "Not synced yet";
  const format =
    dayOf(syncedAt, timeZone) === today ? formatTime : formatMoment;
  return `Last synced ${format(syncedAt, timeZone)}`;
}

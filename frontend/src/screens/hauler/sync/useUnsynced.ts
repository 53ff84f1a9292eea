import { useQueue } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { blocksSignOut, type Unsynced, unsyncedOf } from "@/sync/unsynced";

export function useUnsynced(): Unsynced & {
  online: boolean;
  blocksSignOut: boolean;
} {
  const queue = useQueue();
  return {
    ...unsyncedOf(queue, useNow()),
    online: queue.online,
    blocksSignOut: blocksSignOut(queue),
  };
}

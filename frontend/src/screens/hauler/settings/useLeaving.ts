import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { dismissToast, showToast } from "@/stores/toast";

export type Leaving = "signOut" | "deleteData";

/** The two ways to clear this phone. Each rejects, with nothing deleted, while an item is unsynced. */
export function useLeaving(): Record<Leaving, () => Promise<void>> {
  const runtime = useRuntime();
  const hauler = useHauler();

  async function clearPhone(): Promise<void> {
    await hauler.wipe();
    // A toast or a notification would show a message to whoever holds the phone next.
    dismissToast();
    hauler.notifications
      .dismissAll()
      .catch((error: unknown) => runtime.report("notifications", error));
  }

  return {
    async signOut() {
      await clearPhone();
      await runtime.session.signOut();
    },
    async deleteData() {
      await clearPhone();
      showToast({
        title: "Local data deleted",
        body: "This phone is fetching a fresh copy from the office.",
      });
      void hauler.syncNow();
    },
  };
}

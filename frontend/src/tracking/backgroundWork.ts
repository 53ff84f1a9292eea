import type { Runtime } from "@/runtime/runtime";
import type { Fix, LocationService } from "@/services/location";

/** The system may end a task that runs much longer. */
const TIME_LIMIT = 15_000;
/** iOS runs the task about once a second. */
const EXCHANGE_EVERY = 29_000;

/**
 * One run of the location task. Android pauses timers in the background,
 * so the task itself sends the queue and fetches messages.
 */
export function createBackgroundWork(
  runtime: Runtime,
  location: Pick<LocationService, "stop">,
): (fixes: Fix[]) => Promise<void> {
  let exchangedAt = -Infinity;

  async function work(fixes: Fix[]): Promise<void> {
    const user = await runtime.session.restore();
    // Storage is unreadable until the first unlock after a restart, and a shift may still be open.
    if (!runtime.session.isRestored()) return;
    if (user?.role !== "hauler") return location.stop();
    const hauler = await runtime.hauler();
    if (!hauler) return;
    await hauler.tracker.take(fixes);

    const now = runtime.services.now();
    // A run with no fixes may be the last, so its news cannot wait.
    if (fixes.length > 0 && Math.abs(now - exchangedAt) < EXCHANGE_EVERY)
      return;
    exchangedAt = now;
    await hauler.syncInBackground();
  }

  return (fixes) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, TIME_LIMIT);
      void work(fixes)
        .catch((error: unknown) => runtime.report("location task", error))
        .finally(() => {
          clearTimeout(timer);
          resolve();
        });
    });
}

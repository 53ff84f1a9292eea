import type { User } from "@milkshed/domain/records/user";
import { MINUTE, SECOND } from "@milkshed/domain/time";
import { createMessenger } from "@/messaging/createMessenger";
import type { DeviceServices, Services } from "@/services/services";
import type { LocalStore } from "@/storage/localStore";
import { openStore } from "@/storage/migrations";
import { openSync } from "@/sync/openSync";
import { createTracker } from "@/tracking/createTracker";
import type { HaulerRuntime } from "./haulerRuntime";
import type { Runtime } from "./runtime";

const SYNC_EVERY = MINUTE;
const NEARLY_DUE = 5 * SECOND;

// An app has one connection, which outlives each user's sign-in.
const stores = new WeakMap<Services, Promise<LocalStore>>();

function storeOf(
  services: Services,
  device: DeviceServices,
): Promise<LocalStore> {
  const store =
    stores.get(services) ??
    device.openDatabase().then((database) => openStore(database));
  stores.set(services, store);
  store.catch(() => stores.delete(services));
  return store;
}

/** Opens a hauler's side of the app with no need of the network, and keeps it in step from then on. */
export async function openHauler(
  runtime: Runtime,
  user: User,
): Promise<HaulerRuntime> {
  const { services, live } = runtime;
  const device = await services.loadDevice();
  const { newId, scanner, notifications } = device;
  const store = await storeOf(services, device);
  const { sync, outbox, lanes } = await openSync(runtime, user, store, newId);

  const parts = { runtime, user, device, store, sync, outbox };
  const messenger = await createMessenger(parts);
  const tracker = await createTracker(parts);

  let timer: ReturnType<typeof setInterval> | undefined;
  let syncedAt = 0;
  let stopped = false;

  async function syncNow(): Promise<void> {
    if (stopped) return;
    clearInterval(timer);
    timer = setInterval(syncNow, SYNC_EVERY);
    syncedAt = services.now();
    await Promise.all([sync.syncNow(), messenger.catchUp()]);
  }

  async function syncInBackground(): Promise<void> {
    const due = Math.abs(services.now() - syncedAt) >= SYNC_EVERY - NEARLY_DUE;
    if (due || sync.queue.getState().items.some(({ refused }) => !refused))
      return syncNow();
    await Promise.all([lanes.pings(), messenger.catchUp()]);
  }

  const subscriptions = [
    // Even a report of no signal is put to the test, since only a call can tell.
    services.connectivity.watch(syncNow),
    live.onConnect(sync.syncNow),
    live.on("ticket.rejected", lanes.haul),
    live.on("changed", ({ topics }) => {
      if (topics.includes("masters")) void lanes.masters();
      if (topics.some((topic) => topic !== "messages")) void lanes.haul();
    }),
  ];
  void syncNow();

  return {
    ...sync,
    newId,
    scanner,
    notifications,
    tracker,
    messenger,
    syncNow,
    syncInBackground,
    stop() {
      stopped = true;
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      tracker.stop();
      messenger.stop();
      return sync.stop();
    },
  };
}

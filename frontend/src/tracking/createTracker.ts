import type { Shift } from "@milkshed/domain/records/shift";
import { isUsable, notAfter } from "@milkshed/domain/tracking/cadence";
import { isStale } from "@milkshed/domain/tracking/distrust";
import { createStore } from "zustand/vanilla";
import type { Tracker } from "@/runtime/haulerRuntime";
import type { Fix } from "@/services/location";
import type { HaulerParts } from "@/sync/haulerParts";
import { isAllowed } from "./permission";
import { watchPower } from "./powerSuggestion";
import { recordPings } from "./recordPings";

/** No event tells that location was switched off, so ask. */
const PERMISSION_CHECK_EVERY = 10_000;

type TrackerState = ReturnType<Tracker["store"]["getState"]>;

export async function createTracker(parts: HaulerParts): Promise<Tracker> {
  const { runtime, device, sync } = parts;
  const { services } = runtime;
  const store = createStore<TrackerState>(() => ({
    permission: "unasked",
    fix: null,
    suggestPower: false,
  }));
  /** Null when the system may have started or stopped the task behind our back. */
  let tracking: boolean | null = null;
  let reported = "";
  let stopped = false;
  let turn = Promise.resolve();

  /** One step at a time, so that two runs of the task cannot both find a ping due. */
  function inTurn(step: () => Promise<void>): Promise<void> {
    turn = turn.then(step).catch((error) => runtime.report("tracking", error));
    return turn;
  }

  const openShift = (): Shift | null =>
    stopped ? null : sync.haul.getState().shift;

  /** Each state is reported once, or two devices of one hauler would overrule each other for ever. */
  async function report(shift: Shift, allowed: boolean): Promise<void> {
    const state = `${shift.id} ${allowed}`;
    if (state !== reported && allowed !== shift.locationAllowed) {
      const at = new Date(services.now()).toISOString();
      const event = { id: device.newId(), shiftId: shift.id, at, allowed };
      await sync.record([
        { kind: "shiftEvent", body: { ...event, type: "location" } },
      ]);
    }
    reported = state;
  }

  /** Makes fixes flow exactly while a shift is open and location is allowed. */
  async function align(): Promise<void> {
    const permission = await device.location.getPermission();
    const shift = openShift();
    const wanted = shift !== null && isAllowed(permission);
    if (permission !== store.getState().permission)
      store.setState({ permission });
    if (wanted !== tracking) {
      if (!wanted) store.setState({ fix: null });
      await (wanted ? device.location.start(take) : device.location.stop());
      tracking = wanted;
    }
    if (shift) await report(shift, wanted);
  }

  function showNewest(fixes: Fix[]): void {
    const now = services.now();
    for (const fix of fixes.filter(isUsable).map((raw) => notAfter(raw, now))) {
      const shown = store.getState().fix;
      // The one shown is in the future when the clock has been set back.
      if (!shown || fix.at >= shown.at || shown.at > now)
        store.setState({ fix });
    }
  }

  function take(fixes: Fix[]): Promise<void> {
    if (openShift()) showNewest(fixes);
    return inTurn(async () => {
      const shift = openShift();
      if (shift && fixes.length > 0) return recordPings(parts, shift.id, fixes);
      // Fixes with no shift come from a task that was left running, and none at all from one in trouble.
      if (!shift) tracking = null;
      await align();
    });
  }

  const power = await watchPower(parts, (suggestPower) =>
    store.setState({ suggestPower }),
  );
  const timer = setInterval(() => inTurn(align), PERMISSION_CHECK_EVERY);
  const stopFollowingShift = sync.haul.subscribe(({ shift }, before) => {
    if (shift?.id !== before.shift?.id) void inTurn(align);
  });
  // This also reports each return to the app, the one moment when a stopped task may be started again.
  const stopFollowingApp = services.connectivity.watch(() => {
    void inTurn(() => {
      tracking = null;
      return align();
    });
  });
  await inTurn(align);

  return {
    store,
    take,
    position() {
      const { fix } = store.getState();
      if (!fix || isStale(fix, services.now())) return null;
      return { lat: fix.lat, lng: fix.lng };
    },
    async requestPermission() {
      const permission = await device.location.requestPermission();
      await inTurn(align);
      return permission;
    },
    dismissPowerSuggestion: power.dismiss,
    stop() {
      stopped = true;
      clearInterval(timer);
      stopFollowingShift();
      stopFollowingApp();
      power.stop();
      void inTurn(() => device.location.stop());
    },
  };
}

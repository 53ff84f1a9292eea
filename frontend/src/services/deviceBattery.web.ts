import type { BatteryService } from "./battery";

interface BatteryManager extends EventTarget {
  level: number;
  charging: boolean;
}

declare global {
  interface Navigator {
    /** Firefox and Safari do not have it. */
    getBattery?(): Promise<BatteryManager>;
  }
}

export const deviceBattery: BatteryService = {
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;

    function follow(battery: BatteryManager): void {
      const report = (): void =>
        listener({ level: battery.level, plugged: battery.charging });
      battery.addEventListener("levelchange", report, { signal });
      battery.addEventListener("chargingchange", report, { signal });
      if (!signal.aborted) report();
    }

    // A browser may refuse to say, which leaves nothing to suggest.
    navigator.getBattery?.().then(follow, () => undefined);
    return () => watching.abort();
  },
};

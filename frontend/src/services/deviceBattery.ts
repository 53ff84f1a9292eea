import {
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from "expo-battery";
import type { BatteryService } from "./battery";

const READ_EVERY = 60_000;

export const deviceBattery: BatteryService = {
  watch(listener) {
    let watching = true;

    async function read(): Promise<void> {
      const power = await getPowerStateAsync().catch(() => null);
      // A level of -1 means that the device cannot tell.
      if (!watching || !power || power.batteryLevel < 0) return;
      listener({
        level: power.batteryLevel,
        plugged: power.batteryState !== BatteryState.UNPLUGGED,
      });
    }

    // Android's level event waits for the system's own low mark, which is below ours.
    const timer = setInterval(read, READ_EVERY);
    const plugging = addBatteryStateListener(read);
    void read();

    return () => {
      watching = false;
      clearInterval(timer);
      plugging.remove();
    };
  },
};

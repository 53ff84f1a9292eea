import type { BatteryService } from "@/services/battery";
import { onCondition, useConditions } from "./conditions";

export const drainableBattery: BatteryService = {
  watch(listener) {
    const report = (low: boolean): void =>
      listener({ level: low ? 0.14 : 0.9, plugged: !low });
    report(useConditions.getState().lowBattery);
    return onCondition("lowBattery", report);
  },
};

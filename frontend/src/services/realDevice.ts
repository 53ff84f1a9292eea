import { randomUUID } from "expo-crypto";
import { cameraScanner } from "./cameraScanner";
import { deviceBattery } from "./deviceBattery";
import { deviceLocation } from "./deviceLocation";
import { deviceNotifications } from "./deviceNotifications";
import { keepAppOffline } from "./offlineShell";
import type { DeviceServices } from "./services";
import { openSqliteDatabase } from "./sqliteDatabase";

export const realDevice: DeviceServices = {
  async openDatabase() {
    const database = await openSqliteDatabase();
    // Records that are kept for use with no signal need an app that opens with none.
    keepAppOffline();
    return database;
  },
  newId: randomUUID,
  location: deviceLocation,
  scanner: cameraScanner,
  notifications: deviceNotifications,
  battery: deviceBattery,
};

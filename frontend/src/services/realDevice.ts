import { randomUUID } from "expo-crypto";
import { cameraScanner } from "./cameraScanner";
import { deviceBattery } from "./deviceBattery";
import { deviceLocation } from "./deviceLocation";
import { deviceNotifications } from "./deviceNotifications";
import type { DeviceServices } from "./services";
import { openSqliteDatabase } from "./sqliteDatabase";

export const realDevice: DeviceServices = {
  openDatabase: openSqliteDatabase,
  newId: randomUUID,
  location: deviceLocation,
  scanner: cameraScanner,
  notifications: deviceNotifications,
  battery: deviceBattery,
};

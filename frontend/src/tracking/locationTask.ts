import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import type { Runtime } from "@/runtime/runtime";
import {
  deviceLocation,
  LOCATION_TASK,
  toFix,
} from "@/services/deviceLocation";
import { createBackgroundWork } from "./backgroundWork";

/** Call at module scope in the entry: the system runs the task with no screen mounted. */
export function defineLocationTask(runtime: Runtime): void {
  const work = createBackgroundWork(runtime, deviceLocation);
  defineTask<{ locations?: LocationObject[] } | null>(
    LOCATION_TASK,
    // A run with an error has no fixes, and may mean that the permission has gone.
    ({ data }) => work((data?.locations ?? []).map(toFix)),
  );
}

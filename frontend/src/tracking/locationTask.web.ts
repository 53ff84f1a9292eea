import type { Runtime } from "@/runtime/runtime";

/** A browser has no background task. It tracks for as long as its page is open. */
export function defineLocationTask(_runtime: Runtime): void {}

import { createContext, useContext } from "react";
import type { Runtime } from "@/runtime/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error("The app's root was given no runtime.");
  return runtime;
}

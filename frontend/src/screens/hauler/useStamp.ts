import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";

/** Makes the id and time of a new event. */
export function useStamp(): () => { id: string; at: string } {
  const hauler = useHauler();
  const { services } = useRuntime();
  return () => ({
    id: hauler.newId(),
    at: new Date(services.now()).toISOString(),
  });
}

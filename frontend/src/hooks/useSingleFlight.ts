import { useRef, useState } from "react";
import { showToast } from "@/stores/toast";

interface SingleFlight {
  /** True while work that returned a promise is under way. */
  running: boolean;
  run: (work: () => unknown) => Promise<void>;
}

function toastFailure(message: string): void {
  showToast({ tone: "danger", title: "That didn’t work", body: message });
}

/** Runs one piece of work at a time, so a double tap acts once, and never lets a failure pass unseen. */
export function useSingleFlight(
  onFailure: (message: string) => void = toastFailure,
): SingleFlight {
  // State alone would let through a second tap that lands before the next render.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  async function run(work: () => unknown): Promise<void> {
    if (locked.current) return;
    locked.current = true;
    try {
      const result = work();
      if (result instanceof Promise) {
        setRunning(true);
        await result;
      }
    } catch (error) {
      onFailure(error instanceof Error ? error.message : "Try again.");
    } finally {
      locked.current = false;
      setRunning(false);
    }
  }

  return { running, run };
}

import { needsPower } from "@milkshed/domain/tracking/power";
import { storedValue } from "@/storage/values";
import type { HaulerParts } from "@/sync/haulerParts";

const settledShift = storedValue<string>("powerSuggested");

export interface PowerSuggestion {
  dismiss(): void;
  stop(): void;
}

/** Suggests vehicle power once a shift. The suggestion stands until it is dismissed or followed. */
export async function watchPower(
  { runtime, device, store, sync }: HaulerParts,
  show: (suggest: boolean) => void,
): Promise<PowerSuggestion> {
  const shiftKey = (): string => sync.haul.getState().shift?.id ?? "off shift";
  let settledFor = await settledShift.read(store);
  let showing = false;

  function dismiss(): void {
    showing = false;
    show(false);
    settledFor = shiftKey();
    settledShift
      .write(store, settledFor)
      .catch((error: unknown) => runtime.report("power suggestion", error));
  }

  const stop = device.battery.watch((power) => {
    if (!needsPower(power)) {
      if (showing) dismiss();
    } else if (settledFor !== shiftKey()) {
      showing = true;
      show(true);
    }
  });
  return { dismiss, stop };
}

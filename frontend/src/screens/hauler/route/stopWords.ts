import {
  formatLbs,
  formatTemperature,
  joinWithDots,
} from "@milkshed/domain/format";
import type { Dairy } from "@milkshed/domain/records/masters";
import { skipReasonLabels } from "@milkshed/domain/stops";
import { formatTime } from "@milkshed/domain/time";
import type { StopView } from "@/sync/views";

export function countTanksLeft({ pickups, tankCount }: StopView): number {
  return Math.max(
    0,
    tankCount - new Set(pickups.map(({ tankId }) => tankId)).size,
  );
}

function joinStopDetails(
  stop: StopView,
  distance: string | null,
  dairy: Dairy,
): string {
  const { pickups, skip, expectedLbs, tankCount } = stop;
  const last = pickups.at(-1);
  if (last) {
    const left = countTanksLeft(stop);
    return joinWithDots(
      formatLbs(pickups.reduce((sum, { lbs }) => sum + lbs, 0)),
      left > 0
        ? `${tankCount - left} of ${tankCount} tanks`
        : formatTime(last.pickedAt, dairy.timeZone),
    );
  }
  if (skip?.skipReason) {
    return joinWithDots(
      skipReasonLabels[skip.skipReason],
      skip.tempC !== null &&
        formatTemperature(skip.tempC, dairy.temperatureUnit),
      distance,
    );
  }
  const usually = stop.planned && !distance ? "Usually" : "usually";
  return joinWithDots(
    !stop.planned && "Unplanned",
    distance,
    expectedLbs !== null && `${usually} ${formatLbs(expectedLbs)}`,
    tankCount > 1 && `${tankCount} tanks`,
  );
}

/** The subtitle of a stop. It often wraps, so each number is tied to its unit by a no-break space. */
export function describeStop(
  stop: StopView,
  distance: string | null,
  dairy: Dairy,
): string {
  return joinStopDetails(stop, distance, dairy).replace(/(\d) /g, "$1\u00a0");
}

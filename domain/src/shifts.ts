import { formatNumber } from "./format";
import { type Problem, problem } from "./refusals";

/** Further than a truck goes in a shift, or between two. */
const ODD_DISTANCE = 1000;

export function checkEndOdometer(
  startOdo: number,
  endOdo: number,
): Problem<"endOdo"> | null {
  if (endOdo >= startOdo) return null;
  return problem(
    "endOdo",
    "odometer_below_start",
    `This is below the starting reading of ${formatNumber(startOdo)}`,
  );
}

/** Whether a reading is worth a second look beside the truck's last one. */
export function isOddOdometer(
  reading: number,
  last: number | undefined,
): boolean {
  return (
    last !== undefined && (reading < last || reading - last > ODD_DISTANCE)
  );
}

import type { RouteProgress } from "@milkshed/domain/endpoints/routes";
import { formatLbs } from "@milkshed/domain/format";
import type { StopStatus } from "@milkshed/domain/stops";

export function countStops(
  { progress }: RouteProgress,
  status: StopStatus,
): number {
  return progress.filter((stop) => stop.status === status).length;
}

export function pickedUpLbs({ progress }: RouteProgress): number {
  return progress.reduce((sum, { lbs }) => sum + lbs, 0);
}

/** What has been picked up, and the usual weight of each stop still to come. */
export function expectedTotal({ progress }: RouteProgress): number {
  return progress.reduce(
    (sum, { status, lbs, expectedLbs }) =>
      sum + (status === "pending" ? (expectedLbs ?? 0) : lbs),
    0,
  );
}

export function overflowWords({
  producerName,
  overLbs,
}: NonNullable<RouteProgress["overflow"]>): { title: string; body: string } {
  return {
    title: `${producerName} may not fit`,
    body: `About ${formatLbs(overLbs)} too much for this load, going by usual weights.`,
  };
}

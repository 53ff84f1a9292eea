import { formatLbs } from "@milkshed/domain/format";
import { type Variance, VARIANCE_LIMIT_PERCENT } from "@milkshed/domain/loads";

/** "131 lbs under (0.31%), within 2%" */
export function describeVariance({ lbs, percent, flagged }: Variance): string {
  if (lbs === 0) return "The scale matches the tickets";
  // Just past the limit must not read as the limit itself.
  const shown = Math.max(
    Math.abs(percent),
    flagged ? VARIANCE_LIMIT_PERCENT + 0.01 : 0,
  );
  const side = lbs < 0 ? "under" : "over";
  const verdict = flagged ? "more than" : "within";
  return `${formatLbs(Math.abs(lbs))} ${side} (${shown.toFixed(2)}%), ${verdict} ${VARIANCE_LIMIT_PERCENT}%`;
}

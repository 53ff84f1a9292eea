import { formatLbs, formatNumber } from "@milkshed/domain/format";
import type { UsualWeight } from "@milkshed/domain/usual-weight";

/** "11,900 to 12,700 lbs" */
export function usualRange({ low, high }: UsualWeight): string {
  return low === high
    ? `about ${formatLbs(high)}`
    : `${formatNumber(low)} to ${formatLbs(high)}`;
}

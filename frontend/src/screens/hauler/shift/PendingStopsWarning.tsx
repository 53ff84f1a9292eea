import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { routesToday, stopsWith } from "@/day/routes";
import { useHaul } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";

export function PendingStopsWarning(): ReactElement | null {
  const stops = routesToday(useHaul(), useNow()).flatMap(
    (route) => route.stops,
  );
  const pendingCount = stopsWith("pending", stops).length;
  if (pendingCount === 0) return null;
  return (
    <Notice
      icon="trail-sign-outline"
      title={`${plural(pendingCount, "stop")} still to pick up`}
      body="You can end the shift. Tell the office, so that no milk is left waiting."
    />
  );
}

import { formatNumber } from "@milkshed/domain/format";
import type { Shift } from "@milkshed/domain/records/shift";
import type { ReactElement } from "react";
import { StatTile } from "@/components/StatTile";
import { getLbsAboard } from "@/day/loads";
import { routesToday, stopsWith } from "@/day/routes";
import { summarizeShift } from "@/day/shiftSummary";
import { useHaul } from "@/hooks/useHauler";
import { TileRow } from "../TileRow";

export function ProgressTiles({
  shift,
  now,
}: {
  shift: Shift;
  now: number;
}): ReactElement {
  const haul = useHaul();
  const stops = routesToday(haul, now).flatMap((route) => route.stops);
  const pickedUpCount =
    stops.length > 0
      ? stopsWith("picked_up", stops).length
      : summarizeShift(haul, shift, now).farms;
  return (
    <TileRow>
      <StatTile tone="ok" label="Picked up" value={pickedUpCount} />
      <StatTile
        tone="warn"
        label="To go"
        value={stopsWith("pending", stops).length}
      />
      <StatTile
        tone="info"
        label="lbs aboard"
        value={formatNumber(haul.load ? getLbsAboard(haul.load) : 0)}
      />
    </TileRow>
  );
}

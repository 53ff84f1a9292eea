import type { ReactElement } from "react";
import { StatTile } from "@/components/StatTile";
import type { ShiftSummary } from "@/day/shiftSummary";
import { TileRow } from "../TileRow";

export function ShiftTiles({
  summary: { farms, skipped, loads },
}: {
  summary: ShiftSummary;
}): ReactElement {
  return (
    <TileRow>
      <StatTile
        tone="ok"
        value={farms}
        label={farms === 1 ? "Farm" : "Farms"}
      />
      <StatTile tone="warn" value={skipped} label="Skipped" />
      <StatTile
        tone="info"
        value={loads.length}
        label={loads.length === 1 ? "Load" : "Loads"}
      />
    </TileRow>
  );
}

import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useTruckPosition } from "../tracking/useTruckPosition";

export function NoPositionNote(): ReactElement | null {
  if (useTruckPosition()) return null;
  return (
    <Notice
      tone="neutral"
      icon="navigate-outline"
      title="No GPS position"
      body="You can save. It will be flagged."
    />
  );
}

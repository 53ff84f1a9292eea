import type { ReactElement } from "react";
import { StatusPill } from "@/components/StatusPill";

interface ActivePillProps {
  active: boolean;
  /** What an active record still needs, such as "No chart". */
  lacking?: string | false;
}

export function ActivePill({ active, lacking }: ActivePillProps): ReactElement {
  if (!active) return <StatusPill label="Deactivated" />;
  return lacking ? (
    <StatusPill label={lacking} tone="warn" />
  ) : (
    <StatusPill label="Active" tone="ok" />
  );
}

import { formatDistance } from "@milkshed/domain/format";
import {
  mergeFlags,
  type TicketFlag,
  ticketFlagLabels,
} from "@milkshed/domain/ticket-flags";
import type { ReactElement } from "react";
import type { IconName } from "@/components/Icon";
import { StatusPill } from "@/components/StatusPill";
import type { Tone } from "@/constants/palette";
import { useDairy } from "@/hooks/useDairy";

const icons: Partial<Record<TicketFlag, IconName>> = {
  voided: "ban",
  changed_after_export: "swap-horizontal",
  resubmitted: "arrow-redo",
  load_cancelled: "close-circle",
  repeat_pickup: "copy",
  sample_clash: "flask",
  no_sample: "flask",
  warm_milk: "thermometer",
  far_from_farm: "location",
  no_position: "location",
  odd_time: "time",
  keyed: "create",
};

export function flagLook(flag: TicketFlag): { icon: IconName; tone: Tone } {
  const grave = flag === "voided" || flag === "load_cancelled";
  return { icon: icons[flag] ?? "flag", tone: grave ? "danger" : "warn" };
}

interface FlagPillsProps {
  ticket: { flags: readonly TicketFlag[]; metresFromFarm?: number | null };
}

/** A ticket's gravest flag, and how many more it has. Put them in a row. */
export function FlagPills({ ticket }: FlagPillsProps): ReactElement | null {
  const { distanceUnit } = useDairy();
  const [gravest, ...others] = mergeFlags(ticket.flags, {});
  if (!gravest) return null;
  const label =
    gravest === "far_from_farm" && ticket.metresFromFarm
      ? `${formatDistance(ticket.metresFromFarm, distanceUnit)} from farm`
      : ticketFlagLabels[gravest];
  return (
    <>
      <StatusPill label={label} {...flagLook(gravest)} />
      {others.length > 0 && (
        <StatusPill label={`+${others.length}`} tone="warn" />
      )}
    </>
  );
}

import { formatMoment, formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { useDairy } from "@/hooks/useDairy";
import type { OpenPickup } from "./openPickup";
import type { PickupMoves } from "./usePickup";

export function DraftNotice({
  pickup: { draft, before },
  moves,
}: {
  pickup: OpenPickup;
  moves: PickupMoves;
}): ReactElement | null {
  const { timeZone } = useDairy();
  if (!draft) return null;
  return draft.restored ? (
    <Notice
      icon="time-outline"
      title={
        before
          ? "Your unsaved changes are back"
          : `Your entries from ${formatTime(draft.typedAt, timeZone)} are back`
      }
      action={{ label: "Start over", onPress: moves.startOver }}
    />
  ) : (
    <Notice
      tone="neutral"
      icon="time-outline"
      title="You left a ticket unfinished here"
      body={formatMoment(draft.typedAt, timeZone)}
      action={{ label: "Restore", onPress: moves.restoreDraft }}
    />
  );
}

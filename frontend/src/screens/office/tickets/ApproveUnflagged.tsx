import type { ReplyOf } from "@milkshed/domain/endpoints/endpoint";
import {
  approveUnflagged,
  type countTickets,
  MOST_COUNTED,
  previewUnflagged,
} from "@milkshed/domain/endpoints/review";
import { formatLbs, formatNumber, plural } from "@milkshed/domain/format";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useCall } from "@/hooks/useUser";
import { useWrite } from "@/hooks/useWrite";
import { ServerError } from "@/services/server";
import { showToast } from "@/stores/toast";
import type { TicketView } from "./useTicketView";

interface ApproveUnflaggedProps {
  view: TicketView;
  counts: ReplyOf<typeof countTickets>;
}

/** Approves every unflagged ticket that the filter matches, as they stood when their total was shown. */
export function ApproveUnflagged({
  view,
  counts,
}: ApproveUnflaggedProps): ReactElement {
  const call = useCall();
  const write = useWrite("tickets", "loads");
  const [pinned, setPinned] = useState<ReplyOf<typeof previewUnflagged> | null>(
    null,
  );
  const unflagged = counts.toReview - counts.flagged;
  const uncounted = counts.toReview >= MOST_COUNTED;

  async function ask(): Promise<void> {
    const found = await call(previewUnflagged, { query: view.filter });
    setPinned(found.count > 0 ? found : null);
    if (found.count === 0)
      showToast({ tone: "info", title: "No unflagged tickets are left" });
  }

  async function approve({
    pin,
  }: ReplyOf<typeof previewUnflagged>): Promise<void> {
    try {
      const { approved } = await write(approveUnflagged, {
        body: { ...view.filter, pin },
      });
      showToast({ title: `${plural(approved, "ticket")} approved` });
      setPinned(null);
    } catch (error) {
      if (error instanceof ServerError && error.code === "stale_version")
        await ask();
      throw error;
    }
  }

  return (
    <>
      {(unflagged > 0 || uncounted) && (
        <ActionButton
          icon="checkmark-done"
          label={`Approve ${uncounted ? "all" : formatNumber(unflagged)} unflagged`}
          onPress={ask}
        />
      )}
      {pinned && (
        <ConfirmSheet
          visible
          title={`Approve ${plural(pinned.count, "unflagged ticket")}?`}
          subtitle={
            view.filtered
              ? "Only those that match your search and dates"
              : undefined
          }
          body={`${formatLbs(pinned.lbs)} will be ready to export. Flagged tickets stay for you to look at.`}
          confirmLabel={`Approve ${plural(pinned.count, "ticket")}`}
          onConfirm={() => approve(pinned)}
          onClose={() => setPinned(null)}
        />
      )}
    </>
  );
}

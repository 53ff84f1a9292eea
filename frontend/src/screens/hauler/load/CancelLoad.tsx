import { plural } from "@milkshed/domain/format";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ReasonSheet } from "@/components/ReasonSheet";
import { standing } from "@/day/loads";
import { useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { LoadView } from "@/sync/views";
import { useStamp } from "../useStamp";

/** The button that cancels a load, and its question. A load with tickets needs a reason. */
export function CancelLoad({
  load,
  variant,
}: {
  load: LoadView;
  variant: "link" | "outline";
}): ReactElement {
  const hauler = useHauler();
  const stamp = useStamp();
  const [asking, setAsking] = useState(false);
  const tickets = standing(load.tickets).length;
  const question = {
    visible: asking,
    title: "Cancel this load?",
    confirmLabel: "Cancel load",
    cancelLabel: "Keep load",
    danger: true,
    onClose: () => setAsking(false),
  };

  async function cancel(reason: string | null): Promise<void> {
    await hauler.record([
      {
        kind: "loadEvent",
        body: { ...stamp(), loadId: load.id, status: "cancelled", reason },
      },
    ]);
    showToast({ tone: "info", title: "Load cancelled" });
  }

  return (
    <>
      <ActionButton
        label="Cancel load"
        variant={variant}
        onPress={() => setAsking(true)}
      />
      {tickets > 0 ? (
        <ReasonSheet
          {...question}
          body={`Its ${plural(tickets, "ticket")} will be kept and flagged for the office. This cannot be undone.`}
          placeholder="Rejected at the plant, a breakdown…"
          onSubmit={cancel}
        />
      ) : (
        <ConfirmSheet
          {...question}
          body="It holds no milk. Your next ticket opens a new one."
          onConfirm={() => cancel(null)}
        />
      )}
    </>
  );
}

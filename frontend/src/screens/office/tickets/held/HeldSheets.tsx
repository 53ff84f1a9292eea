import {
  dismissHeld,
  type HeldItem,
  releaseHeld,
} from "@milkshed/domain/endpoints/held";
import type { ReactElement } from "react";
import { ReasonSheet } from "@/components/ReasonSheet";
import { useWrite } from "@/hooks/useWrite";
import { showToast } from "@/stores/toast";
import { DeliveryEditor } from "../../loads/DeliveryEditor";
import { TicketEditor } from "../TicketEditor";
import { remedyFor, titleOf } from "./heldItems";

export type Settling = "fix" | "release" | "dismiss";

interface HeldSheetsProps {
  settling: Settling;
  item: HeldItem;
  onClose: () => void;
}

export function HeldSheets({
  settling,
  item,
  onClose,
}: HeldSheetsProps): ReactElement {
  const write = useWrite("tickets", "held", "loads");
  const params = { id: item.id };
  const sheet = { visible: true, subtitle: titleOf(item), onClose };
  const withoutSample = remedyFor(item).release === "without_sample";

  function settled(title: string): void {
    showToast({ title, body: titleOf(item) });
    onClose();
  }

  switch (settling) {
    case "fix":
      return item.delivery ? (
        <DeliveryEditor
          task={{
            kind: "held",
            message: item.message,
            delivery: {
              ...item.delivery,
              id: item.subjectId,
              version: item.id,
            },
          }}
          onClose={onClose}
        />
      ) : (
        <TicketEditor task={{ kind: "held", item }} onClose={onClose} />
      );
    case "release":
      return (
        <ReasonSheet
          {...sheet}
          title={
            withoutSample ? "Release without a sample?" : "Release this item?"
          }
          body={
            withoutSample
              ? "The ticket joins its load and goes to review, with no vial for the lab."
              : "It is accepted as it was sent, with anything that waits on it."
          }
          confirmLabel="Release"
          onSubmit={async (reason) => {
            await write(releaseHeld, {
              params,
              body: { reason, withoutSample },
            });
            settled("Released");
          }}
        />
      );
    case "dismiss":
      return (
        <ReasonSheet
          {...sheet}
          danger
          title="Dismiss this item?"
          body={
            item.kind === "ticket"
              ? "The farm will not be paid for this ticket. It stays on record."
              : "It will not be applied. It stays on record."
          }
          confirmLabel="Dismiss"
          onSubmit={async (reason) => {
            await write(dismissHeld, { params, body: { reason } });
            settled("Dismissed");
          }}
        />
      );
  }
}

import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import { roomFor } from "@milkshed/domain/loads";
import { dayOf } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ReasonSheet } from "@/components/ReasonSheet";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import { useDairy } from "@/hooks/useDairy";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { showToast } from "@/stores/toast";
import { TicketEditor } from "../tickets/TicketEditor";
import { DeliveryEditor } from "./DeliveryEditor";

/** A change that the office makes to a load, each in its own sheet. */
export type LoadTask =
  | { kind: "addTicket"; producerId?: string }
  | { kind: "editDelivery"; deliveryId: string }
  | { kind: "addDelivery" | "close" | "cancel" };

interface LoadSheetsProps {
  load: LoadDetail;
  task: LoadTask;
  onClose: () => void;
}

export function LoadSheets({
  load,
  task,
  onClose,
}: LoadSheetsProps): ReactElement | null {
  const sendOperation = useOfficeOperation();
  const day = dayOf(load.createdAt, useDairy().timeZone);
  const { id: loadId, totalLbs: ticketLbs, scaleLbs } = load;

  async function setStatus(
    status: "closed" | "cancelled",
    reason: string,
  ): Promise<void> {
    await sendOperation("loadEvent", { loadId, status, reason });
    showToast({ title: `Load ${status}` });
    onClose();
  }

  switch (task.kind) {
    case "addTicket":
      return (
        <TicketEditor
          task={{
            kind: "paper",
            loadId,
            day,
            producerId: task.producerId,
            roomLbs: roomFor(load),
          }}
          onClose={onClose}
        />
      );
    case "addDelivery":
      return (
        <DeliveryEditor
          task={{ kind: "paper", loadId, day, plantId: load.route?.plantId }}
          loadWeights={{ ticketLbs, otherScaleLbs: scaleLbs }}
          onClose={onClose}
        />
      );
    case "editDelivery": {
      const delivery = load.deliveries.find(({ id }) => id === task.deliveryId);
      if (!delivery) return null;
      const ownLbs = delivery.voided ? 0 : delivery.scaleLbs;
      return (
        <DeliveryEditor
          task={{ kind: "edit", delivery }}
          loadWeights={{ ticketLbs, otherScaleLbs: scaleLbs - ownLbs }}
          onClose={onClose}
        />
      );
    }
    case "close":
      return (
        <ReasonSheet
          visible
          title="Close this load?"
          body={`${load.haulerName} will no longer be able to change it.`}
          confirmLabel="Close load"
          onSubmit={(reason) => setStatus("closed", reason)}
          onClose={onClose}
        >
          <VarianceNotice ticketLbs={ticketLbs} scaleLbs={scaleLbs} />
        </ReasonSheet>
      );
    case "cancel":
      return (
        <ReasonSheet
          visible
          danger
          title="Cancel this load?"
          body="Its tickets are kept and flagged for review. This cannot be undone."
          confirmLabel="Cancel load"
          cancelLabel="Keep it open"
          onSubmit={(reason) => setStatus("cancelled", reason)}
          onClose={onClose}
        />
      );
  }
}

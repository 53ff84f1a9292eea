import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import { roomFor } from "@milkshed/domain/loads";
import { dayOf } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ReasonSheet } from "@/components/ReasonSheet";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import { useDairy } from "@/hooks/useDairy";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { TicketEditor } from "../tickets/TicketEditor";
import { DeliveryEditor } from "./DeliveryEditor";

/** How the office finishes a load from paper when its phone cannot. */
export function LoadActions({ load }: { load: LoadDetail }): ReactElement {
  const send = useOfficeOperation();
  const day = dayOf(load.createdAt, useDairy().timeZone);
  const [task, setTask] = useState<
    "ticket" | "delivery" | "closed" | "cancelled" | null
  >(null);
  const { id: loadId, status } = load;
  const onClose = (): void => setTask(null);

  async function finish(
    as: "closed" | "cancelled",
    reason: string,
  ): Promise<void> {
    await send("loadEvent", { loadId, status: as, reason });
    onClose();
  }

  const button = (label: string, next: typeof task): ReactElement => (
    <ActionButton
      variant="outline"
      label={label}
      onPress={() => setTask(next)}
      style={styles.button}
    />
  );

  return (
    <>
      {button("Add ticket", "ticket")}
      {status !== "cancelled" && button("Add delivery", "delivery")}
      {status === "delivering" && button("Close load", "closed")}
      {status === "open" && button("Cancel load", "cancelled")}

      {task === "ticket" && (
        <TicketEditor
          task={{ kind: "paper", loadId, day, roomLbs: roomFor(load) }}
          onClose={onClose}
        />
      )}
      {task === "delivery" && (
        <DeliveryEditor
          task={{ kind: "paper", loadId, day, plantId: load.route?.plantId }}
          onClose={onClose}
        />
      )}
      <ReasonSheet
        visible={task === "closed"}
        title="Close this load?"
        body={`${load.haulerName} will no longer be able to change it.`}
        confirmLabel="Close load"
        onSubmit={(reason) => finish("closed", reason)}
        onClose={onClose}
      >
        <VarianceNotice ticketLbs={load.totalLbs} scaleLbs={load.scaleLbs} />
      </ReasonSheet>
      <ReasonSheet
        danger
        visible={task === "cancelled"}
        title="Cancel this load?"
        body="Its tickets are kept and flagged for review. This cannot be undone."
        confirmLabel="Cancel load"
        cancelLabel="Keep it open"
        onSubmit={(reason) => finish("cancelled", reason)}
        onClose={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

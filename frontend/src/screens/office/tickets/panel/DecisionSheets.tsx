import { formatLbs } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ReasonSheet } from "@/components/ReasonSheet";
import { showToast } from "@/stores/toast";
import { TicketEditor } from "../TicketEditor";
import { useDecisions } from "../useDecisions";
import { ChangedNotice } from "./ChangedNotice";
import type { Sighting } from "./useSighting";

export type Asking = "edit" | "reject" | "void" | "overrule";

interface DecisionSheetsProps {
  asking: Asking;
  sighting: Sighting;
  onApprove: () => Promise<void>;
  onRejected: () => void;
  onClose: () => void;
}

/** The decisions that need more than one click. */
export function DecisionSheets({
  asking,
  sighting,
  onApprove,
  onRejected,
  onClose,
}: DecisionSheetsProps): ReactElement {
  const { reject, makeVoid } = useDecisions();
  const { ticket, seen, changed } = sighting;
  const sheet = {
    visible: true,
    subtitle: `${ticket.producerName} · ${formatLbs(ticket.lbs)}`,
    children: changed && <ChangedNotice {...sighting} />,
    onClose,
  };

  switch (asking) {
    case "edit":
      return <TicketEditor task={{ kind: "edit", ticket }} onClose={onClose} />;
    case "overrule":
      return (
        <ConfirmSheet
          {...sheet}
          title="Take the rejection back?"
          body={`This ticket was sent back with “${ticket.rejectReason ?? seen.rejectReason}”. It will be approved as it stands, and ${ticket.haulerName} will no longer be asked to correct it.`}
          confirmLabel="Approve ticket"
          onConfirm={() => onApprove().then(onClose)}
        />
      );
    case "reject":
      return (
        <ReasonSheet
          {...sheet}
          danger
          title="Reject this ticket?"
          body={`It goes back to ${ticket.haulerName} with your reason, to correct and send again.`}
          placeholder="What should the hauler check?"
          confirmLabel="Reject ticket"
          onSubmit={async (reason) => {
            await reject(seen, reason);
            showToast({
              title: "Ticket rejected",
              body: `Sent back to ${ticket.haulerName}`,
            });
            onClose();
            onRejected();
          }}
        />
      );
    case "void":
      return (
        <ReasonSheet
          {...sheet}
          danger
          title="Void this ticket?"
          body={
            ticket.payments.length > 0
              ? "It has gone to payroll. Once the void is approved, the next batch takes its pounds back."
              : "Its pounds leave the load and are not paid. It stays on record."
          }
          confirmLabel="Void ticket"
          onSubmit={async (reason) => {
            await makeVoid(seen, reason);
            showToast({
              title: "Ticket voided",
              body: "Approve it to confirm the void.",
            });
            onClose();
          }}
        />
      );
  }
}

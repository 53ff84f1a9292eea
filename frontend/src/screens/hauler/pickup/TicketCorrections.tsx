import { formatLbs } from "@milkshed/domain/format";
import { isUnderway } from "@milkshed/domain/loads";
import type { Revision } from "@milkshed/domain/records/revision";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ReasonSheet } from "@/components/ReasonSheet";
import { Txt } from "@/components/Txt";
import type { SavedTicket } from "@/day/loads";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { isSentBack, whyLocked } from "./visit";

/** Edit and Void, for as long as the hauler may use them. */
export function TicketCorrections({
  saved,
  onEdit,
}: {
  saved: SavedTicket;
  onEdit: () => void;
}): ReactElement | null {
  const hauler = useHauler();
  const { services } = useRuntime();
  const locked = whyLocked(useHaul(), saved);
  const [voiding, setVoiding] = useState<Pick<
    Revision,
    "id" | "baseVersion"
  > | null>(null);
  const { ticket, load } = saved;

  async function voidTicket(reason: string): Promise<void> {
    if (!voiding) return;
    const at = new Date(services.now()).toISOString();
    await hauler.record([
      {
        kind: "ticketRevision",
        body: { ...voiding, ticketId: ticket.id, at, reason, entry: null },
      },
    ]);
    setVoiding(null);
  }

  if (ticket.voided) return null;
  if (locked)
    return (
      <Txt variant="small" tone="soft" align="center">
        {locked}
      </Txt>
    );
  return (
    <View style={styles.links}>
      {!isSentBack(ticket) && (
        <ActionButton
          variant="link"
          icon="create-outline"
          label="Edit ticket"
          onPress={onEdit}
        />
      )}
      {(isUnderway(load.status) || ticket.syncState === "error") && (
        <ActionButton
          variant="link"
          icon="ban-outline"
          label="Void ticket"
          onPress={() =>
            setVoiding({ id: hauler.newId(), baseVersion: ticket.version })
          }
        />
      )}
      <ReasonSheet
        danger
        visible={voiding !== null}
        title="Void this ticket?"
        body={`Its ${formatLbs(ticket.lbs)} come off the load, and the farm is not paid for them. Only the office can undo this.`}
        placeholder="For example, entered twice"
        confirmLabel="Void ticket"
        cancelLabel="Keep ticket"
        onSubmit={voidTicket}
        onClose={() => setVoiding(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});

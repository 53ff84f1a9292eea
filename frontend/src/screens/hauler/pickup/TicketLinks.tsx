import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { readTemperature } from "@/forms/ticket/readTicket";
import type { TicketText } from "@/forms/ticket/ticketText";
import type { TicketForm } from "@/forms/ticket/useTicketForm";

interface TicketLinksProps {
  form: TicketForm;
  noteRequested: boolean;
  onAddNote: () => void;
  onMore: () => void;
}

function hasOrNeedsNote(text: TicketText): boolean {
  return text.note !== "" || readTemperature(text).issues.note !== undefined;
}

/** "More", and "Add a note" while the note field is hidden. */
export function TicketLinks({
  form,
  noteRequested,
  onAddNote,
  onMore,
}: TicketLinksProps): ReactElement {
  const noteInUse = useWatch({
    control: form.control,
    compute: hasOrNeedsNote,
  });
  return (
    <View style={styles.links}>
      {!noteRequested && !noteInUse && (
        <ActionButton
          variant="link"
          icon="create-outline"
          label="Add a note"
          onPress={() => {
            onAddNote();
            form.setFocus("note");
          }}
        />
      )}
      <ActionButton
        variant="link"
        icon="ellipsis-horizontal"
        label="More"
        style={styles.more}
        onPress={onMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap" },
  more: { flexDirection: "row-reverse", marginLeft: "auto" },
});

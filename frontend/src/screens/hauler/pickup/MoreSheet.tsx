import type { ReactElement } from "react";
import { Caption } from "@/components/Caption";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { Sheet } from "@/components/Sheet";
import type { TicketForm } from "@/forms/ticket/useTicketForm";
import type { OpenPickup, Target } from "./openPickup";
import { TankChoices } from "./TankChoices";

interface MoreSheetProps {
  form: TicketForm;
  pickup: OpenPickup;
  onMove: (target: Target) => Promise<void>;
  onSearch: () => void;
  onClose: () => void;
}

/** The ticket's rare actions. */
export function MoreSheet({
  form,
  pickup,
  onMove,
  onSearch,
  onClose,
}: MoreSheetProps): ReactElement {
  const partial = form.getValues("partial");
  return (
    <Sheet visible title="More" onClose={onClose}>
      <Panel divided>
        <ListRow
          leading={<IconChip icon="contrast-outline" />}
          title={partial ? "Whole tank" : "Partial pickup"}
          subtitle={
            partial
              ? "Drop the second reading"
              : "Leave some milk, and read the stick again"
          }
          onPress={() => {
            form.setValue("partial", !partial);
            onClose();
          }}
        />
        <ListRow
          leading={<IconChip icon="search" />}
          title="Choose another farm"
          subtitle="Search by name or producer number"
          onPress={onSearch}
        />
      </Panel>
      {pickup.tanks.length > 1 && (
        <>
          <Caption>This farm’s tanks</Caption>
          <TankChoices pickup={pickup} onChoose={onMove} />
        </>
      )}
    </Sheet>
  );
}

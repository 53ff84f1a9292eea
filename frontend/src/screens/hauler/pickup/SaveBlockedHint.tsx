import type { ReactElement } from "react";
import { Txt } from "@/components/Txt";
import type { IssueField } from "@/forms/ticket/readTicket";
import {
  type TicketFormProps,
  useBlockingField,
} from "@/forms/ticket/useTicketForm";

const hints: Record<IssueField, string> = {
  reading: "Check the stick reading",
  endReading: "Check the second reading",
  lbs: "This is more than the truck holds",
  temperature: "Check the temperature",
  note: "Warm milk needs a note",
  sample: "Check the sample vial",
};

/** Says why Save is disabled, since the field's own error can be scrolled out of view. */
export function SaveBlockedHint(props: TicketFormProps): ReactElement | null {
  const field = useBlockingField(props);
  if (!field) return null;
  return (
    <Txt
      variant="label"
      tone="danger"
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {hints[field]}
    </Txt>
  );
}

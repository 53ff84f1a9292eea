import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { Txt } from "@/components/Txt";
import type { Doubt } from "./doubts";

interface DoubtSheetProps {
  doubts: Doubt[];
  onSave: () => void;
  onClose: () => void;
}

export function DoubtSheet({
  doubts,
  onSave,
  onClose,
}: DoubtSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible={doubts.length > 0}
      title="Is this right?"
      confirmLabel="Save anyway"
      cancelLabel="Go back and check"
      onConfirm={onSave}
      onClose={onClose}
    >
      {doubts.map((doubt) => (
        <Notice key={doubt.title} tone="warn" {...doubt} />
      ))}
      <Txt tone="soft">If you save, the ticket is flagged for the office.</Txt>
    </ConfirmSheet>
  );
}

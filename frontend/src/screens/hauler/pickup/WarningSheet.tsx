import type { ReactElement } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { Txt } from "@/components/Txt";
import type { Warning } from "./pickupWarnings";

interface WarningSheetProps {
  warnings: Warning[];
  onSave: () => void;
  onClose: () => void;
}

export function WarningSheet({
  warnings,
  onSave,
  onClose,
}: WarningSheetProps): ReactElement {
  return (
    <ConfirmSheet
      visible={warnings.length > 0}
      title="Is this right?"
      confirmLabel="Save anyway"
      cancelLabel="Go back and check"
      onConfirm={onSave}
      onClose={onClose}
    >
      {warnings.map((warning) => (
        <Notice key={warning.title} tone="warn" {...warning} />
      ))}
      <Txt tone="soft">If you save, the ticket is flagged for the office.</Txt>
    </ConfirmSheet>
  );
}

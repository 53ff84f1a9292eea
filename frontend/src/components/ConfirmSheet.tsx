import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useSingleFlight } from "@/hooks/useSingleFlight";

export interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A red button, for what cannot be undone. */
  danger?: boolean;
  /** The caller hides the sheet when this succeeds. If it throws, the sheet shows the error's message. */
  onConfirm: () => unknown;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement | null {
  return props.visible ? <Question {...props} /> : null;
}

function Question({
  body,
  confirmLabel,
  cancelLabel = "Cancel",
  danger,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);
  const { running, run } = useSingleFlight(setFailure);

  function confirm(): void {
    setFailure(null);
    void run(onConfirm);
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <ActionButton
            label={confirmLabel}
            variant={danger ? "danger" : "primary"}
            busy={running}
            onPress={confirm}
          />
          <ActionButton
            label={cancelLabel}
            variant="outline"
            disabled={running}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {body ? <Txt tone="soft">{body}</Txt> : null}
      {children}
      {failure ? <Notice tone="danger" title={failure} /> : null}
    </Sheet>
  );
}

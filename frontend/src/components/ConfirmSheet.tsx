import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useSingleFlight } from "@/hooks/useSingleFlight";

export interface ConfirmSheetProps extends Omit<
  SheetProps,
  "footer" | "error"
> {
  body?: string;
  confirmLabel: string;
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
      error={failure}
      cancelLabel={cancelLabel}
      footer={
        <ActionButton
          label={confirmLabel}
          variant={danger ? "danger" : "primary"}
          busy={running}
          onPress={confirm}
        />
      }
    >
      {body ? <Txt tone="soft">{body}</Txt> : null}
      {children}
    </Sheet>
  );
}

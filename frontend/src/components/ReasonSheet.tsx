import { MAX_NOTE_LENGTH } from "@milkshed/domain/values";
import { useState, type ReactElement } from "react";
import {
  ConfirmSheet,
  type ConfirmSheetProps,
} from "@/components/ConfirmSheet";
import { Field } from "@/components/Field";

interface ReasonSheetProps extends Omit<ConfirmSheetProps, "onConfirm"> {
  /** The field's label. */
  label?: string;
  placeholder?: string;
  maxLength?: number;
  /** Gets the trimmed reason. The caller hides the sheet when this succeeds. If it throws, the text stays. */
  onSubmit: (reason: string) => unknown;
}

/** A confirmation that needs a reason in words. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement | null {
  return props.visible ? <ReasonForm {...props} /> : null;
}

function ReasonForm({
  label = "Reason",
  placeholder,
  maxLength = MAX_NOTE_LENGTH,
  onSubmit,
  dirty,
  children,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const reason = text.trim();

  return (
    <ConfirmSheet
      {...sheet}
      dirty={dirty || reason !== ""}
      onConfirm={() => (reason ? onSubmit(reason) : setTried(true))}
    >
      {children}
      <Field
        multiline
        autoFocus={!children}
        label={label}
        placeholder={placeholder}
        maxLength={maxLength}
        value={text}
        onChangeText={setText}
        error={tried && !reason ? "Give a reason" : null}
      />
    </ConfirmSheet>
  );
}

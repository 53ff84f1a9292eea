import type { StickUnit } from "@milkshed/domain/units";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/FieldError";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { TicketBox } from "./TicketBox";
import type { ShownIssue, TicketForm } from "./useTicketForm";

interface ReadingFieldProps {
  form: TicketForm;
  name: "reading" | "endReading";
  stickUnit: StickUnit;
  shown: ShownIssue;
  hint?: string;
  autoFocus?: boolean;
  onNext: () => void;
}

const labels = {
  reading: ["Stick reading", "32nds"],
  endReading: ["Second reading", "Second 32nds"],
} as const;

const suffixes = { number: undefined, inches32: "in", millimetres: "mm" };

/** A reading as the stick shows it: one box, or inches and 32nds. */
export function ReadingField({
  form,
  name,
  stickUnit,
  shown: { message, ...events },
  hint,
  autoFocus,
  onNext,
}: ReadingFieldProps): ReactElement {
  const [label, partsLabel] = labels[name];
  const hasParts = stickUnit === "inches32";
  const box = {
    form,
    ...events,
    big: true,
    hideLabel: true,
    invalid: Boolean(message),
    accessibilityHint: message ?? hint,
    returnKeyType: "next",
    style: styles.box,
  } as const;

  return (
    <View style={styles.field}>
      <Txt variant="label">{label}</Txt>
      <View style={styles.boxes}>
        <TicketBox
          {...box}
          name={name}
          label={label}
          suffix={suffixes[stickUnit]}
          keyboardType={hasParts ? "number-pad" : "decimal-pad"}
          maxLength={20}
          autoFocus={autoFocus}
          onSubmitEditing={
            hasParts ? () => form.setFocus(`${name}32nds`) : onNext
          }
        />
        {hasParts && (
          <TicketBox
            {...box}
            name={`${name}32nds`}
            label={partsLabel}
            suffix="/ 32"
            keyboardType="number-pad"
            maxLength={4}
            onSubmitEditing={onNext}
          />
        )}
      </View>
      <FieldError message={message} />
      {hint && !message ? (
        <Txt variant="small" tone="soft">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: "row", gap: space.md },
  box: { flex: 1 },
});

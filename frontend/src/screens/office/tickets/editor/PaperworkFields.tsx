import { MAX_NOTE_LENGTH } from "@milkshed/domain/values";
import type { ReactElement } from "react";
import { type Control, Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { DateField } from "@/components/DateField";
import { FormField } from "@/components/FormField";
import { TimeField } from "@/components/TimeField";
import { space } from "@/constants/metrics";
import type { Paperwork, PaperworkText } from "./paperwork";

interface PaperworkFieldsProps {
  control: Control<PaperworkText, unknown, Paperwork>;
  today: string;
  onSubmit: () => void;
}

export function PaperworkFields({
  control,
  today,
  onSubmit,
}: PaperworkFieldsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <Controller
          control={control}
          name="day"
          render={({ field, fieldState }) => (
            <DateField
              label="Pickup date"
              max={today}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              style={styles.half}
            />
          )}
        />
        <Controller
          control={control}
          name="clock"
          render={({ field, fieldState }) => (
            <TimeField
              label="Pickup time"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              style={styles.half}
            />
          )}
        />
      </View>
      <FormField
        control={control}
        name="reason"
        label="Reason"
        hint="Kept in the ticket’s history, with your name."
        maxLength={MAX_NOTE_LENGTH}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.gutter,
    rowGap: space.md,
  },
  half: { flexGrow: 1, flexBasis: 180 },
});

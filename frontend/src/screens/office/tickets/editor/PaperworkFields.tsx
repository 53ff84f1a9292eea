import { MAX_NOTE_LENGTH } from "@milkshed/domain/values";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FormField } from "@/components/FormField";
import { FormDatePicker, FormTimePicker } from "@/components/FormPicker";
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
        <FormDatePicker
          control={control}
          name="day"
          label="Pickup date"
          max={today}
          style={styles.half}
        />
        <FormTimePicker
          control={control}
          name="clock"
          label="Pickup time"
          style={styles.half}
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

import { plusDays } from "@milkshed/domain/time";
import { day } from "@milkshed/domain/values";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { DateField } from "@/components/DateField";
import { IconButton } from "@/components/IconButton";
import { space } from "@/constants/metrics";

interface DayPickerProps {
  date: string;
  today: string;
  /** Gets no date for today, so that a page left open overnight moves on with it. */
  onChange: (date: string | undefined) => void;
}

export function DayPicker({
  date,
  today,
  onChange,
}: DayPickerProps): ReactElement {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  function choose(text: string): void {
    const valid = day.safeParse(text).success;
    setHalfTyped(valid ? null : text);
    if (valid) onChange(text === today ? undefined : text);
  }

  return (
    <View style={styles.row}>
      {date !== today && (
        <ActionButton
          variant="link"
          label="Today"
          onPress={() => choose(today)}
        />
      )}
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => choose(plusDays(date, -1))}
      />
      <DateField
        hideLabel
        label="Day"
        value={halfTyped ?? date}
        onChange={choose}
        style={styles.field}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        onPress={() => choose(plusDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  field: { width: 164 },
});

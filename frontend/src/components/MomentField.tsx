import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { FieldFrame } from "@/components/FieldFrame";
import { FieldValue } from "@/components/FieldValue";
import type { MomentFieldProps } from "@/components/MomentField.types";
import { Sheet } from "@/components/Sheet";
import { useThemeName } from "@/hooks/useTheme";

const modes = {
  date: {
    stored: "yyyy-MM-dd",
    shown: "EEE, MMM d, yyyy",
    icon: "calendar-outline",
  },
  time: { stored: "HH:mm", shown: "h:mm a", icon: "time-outline" },
} as const;

/** The phone's own date or time picker, behind DateField and TimeField. */
export function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: MomentFieldProps): ReactElement {
  const theme = useThemeName();
  const [wheel, setWheel] = useState<Date | null>(null);
  const { stored, shown, icon } = modes[mode];
  const read = (text?: string): Date | undefined =>
    text ? parse(text, stored, new Date()) : undefined;
  const current = read(value);
  const limits = { minimumDate: read(min), maximumDate: read(max) };

  function choose(moment: Date): void {
    setWheel(null);
    onChange(format(moment, stored));
  }

  function open(): void {
    const start = current ?? new Date();
    if (Platform.OS === "ios") setWheel(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        ...limits,
        onValueChange: (_event, moment) => choose(moment),
      });
  }

  return (
    <FieldFrame {...frame} focused={wheel !== null}>
      <FieldValue
        label={frame.label}
        text={current && format(current, shown)}
        placeholder={`Choose a ${mode}`}
        icon={icon}
        disabled={frame.disabled}
        onPress={open}
      />
      {wheel && (
        <Sheet
          visible
          title={frame.label}
          onClose={() => setWheel(null)}
          footer={<ActionButton label="Done" onPress={() => choose(wheel)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={wheel}
            {...limits}
            themeVariant={theme === "night" ? "dark" : "light"}
            onValueChange={(_event, moment) => setWheel(moment)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: "center" } });

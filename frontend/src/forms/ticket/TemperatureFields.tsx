import { formatTemperature } from "@milkshed/domain/format";
import { isWarm, WARM_TEMP_C } from "@milkshed/domain/ticket-checks";
import { MAX_NOTE_LENGTH } from "@milkshed/domain/values";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { fieldInset } from "@/components/FieldFrame";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { themedStyles } from "@/hooks/useTheme";
import { setPreferences } from "@/stores/preferences";
import { readTemperature } from "./readTicket";
import { TicketBox } from "./TicketBox";
import { inOtherUnit, otherUnit, type TemperatureText } from "./ticketText";
import { type TicketForm, useShownIssue } from "./useTicketForm";

interface TemperatureFieldsProps {
  form: TicketForm;
  /** The note also shows by itself, once it has text or the milk is warm. "asked" gives it the focus. */
  noteBox: "hidden" | "asked" | "shown";
}

/** The temperature in either unit, and the note that warm milk needs. */
export function TemperatureFields({
  form,
  noteBox,
}: TemperatureFieldsProps): ReactElement {
  const styles = useStyles();
  const [temperature, unit, exactTempC, note] = useWatch({
    control: form.control,
    name: ["temperature", "temperatureUnit", "exactTempC", "note"],
  });
  const [noteUsed, setNoteUsed] = useState(false);
  const text = { temperature, temperatureUnit: unit, exactTempC };
  const { tempC, issues } = readTemperature(text, note);
  const shown = useShownIssue(form, issues.temperature);
  const validC = issues.temperature ? undefined : tempC;
  const warm = validC !== undefined && isWarm(validC);

  const other = otherUnit(unit);
  const sameDigits = { temperature, temperatureUnit: other, exactTempC: null };
  const meantOther =
    shown.message && !readTemperature(sameDigits).issues.temperature;

  function rewrite(next: TemperatureText): void {
    form.setValue("exactTempC", next.exactTempC);
    form.setValue("temperatureUnit", next.temperatureUnit);
    form.setValue("temperature", next.temperature);
    // A hauler carries one thermometer, so the next ticket starts in this unit.
    setPreferences({ temperatureUnit: next.temperatureUnit });
  }

  return (
    <>
      <TicketBox
        big
        form={form}
        name="temperature"
        label="Milk temperature"
        keyboardType="decimal-pad"
        returnKeyType="next"
        maxLength={12}
        error={shown.message}
        accessibilityHint={shown.message ?? `In °${unit}`}
        onBlur={shown.onBlur}
        onChangeText={() => {
          if (exactTempC !== null) form.setValue("exactTempC", null);
          shown.onChangeText();
        }}
        onSubmitEditing={() => form.setFocus(issues.note ? "note" : "sample")}
        trailing={
          <Touchable
            aria-label={`Switch to °${other}`}
            onPress={() => rewrite(inOtherUnit(text))}
            style={styles.unit}
          >
            <Txt variant="small" tone="soft" maxFontSizeMultiplier={1.4}>
              <Txt variant="label" maxFontSizeMultiplier={1.4}>
                °{unit}
              </Txt>
              {validC !== undefined && ` · ${formatTemperature(validC, other)}`}
            </Txt>
            <Icon name="swap-horizontal" size={18} tone="link" />
          </Touchable>
        }
      />
      {meantOther ? (
        <Notice
          icon="thermometer-outline"
          title={`Did you mean ${temperature.trim()} °${other}?`}
          action={{
            label: `Use °${other}`,
            onPress: () => rewrite(sameDigits),
          }}
        />
      ) : null}
      {warm && (
        <Notice
          tone="warn"
          icon="thermometer-outline"
          title={
            issues.note?.message ?? `Above ${WARM_TEMP_C} °C: flagged as warm`
          }
          body={
            unit === "F"
              ? `That limit is ${formatTemperature(WARM_TEMP_C, unit)}.`
              : undefined
          }
        />
      )}
      {(warm || noteUsed || note !== "" || noteBox !== "hidden") && (
        <TicketBox
          multiline
          form={form}
          name="note"
          label="Note"
          placeholder={warm ? "Why is the milk warm?" : "Optional"}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={noteBox === "asked"}
          onFocus={() => setNoteUsed(true)}
          inputStyle={styles.note}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((_p, m) =>
  StyleSheet.create({
    unit: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minHeight: m.control,
      paddingHorizontal: fieldInset,
      marginRight: -fieldInset,
      borderRadius: m.controlRadius,
    },
    note: { minHeight: m.control },
  }),
);

import { formatLbs } from "@milkshed/domain/format";
import type { Plant } from "@milkshed/domain/records/masters";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { DateField } from "@/components/DateField";
import { FactRow } from "@/components/FactRow";
import { FormField } from "@/components/FormField";
import { PickOrScanField } from "@/components/haul/PickOrScanField";
import { Segmented } from "@/components/Segmented";
import { TimeField } from "@/components/TimeField";
import { space } from "@/constants/metrics";
import type { DeliveryForm } from "./useDeliveryForm";

interface DeliveryFieldsProps {
  delivery: DeliveryForm;
  /** A deactivated one is offered only while it is the one chosen. */
  plants: readonly Pick<Plant, "id" | "name" | "barcode" | "active">[];
  plantLabel?: string;
  /** Adds the scanner, which only a hauler has. */
  scan?: boolean;
}

/** Fits a six-digit weight and its unit at the default font scale. */
const MIN_FIELD_WIDTH = 150;

const weighings = [
  { value: "net", label: "Net" },
  { value: "grossAndTare", label: "Gross and tare" },
] as const;

export function DeliveryFields({
  delivery: { form, text, netLbs, dayLabel },
  plants,
  plantLabel = "Plant",
  scan = false,
}: DeliveryFieldsProps): ReactElement {
  const { control } = form;
  const { fontScale } = useWindowDimensions();
  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
  const options = plants
    .filter(({ id, active }) => active || id === text.plantId)
    .map(({ id, name, barcode }) => ({ value: id, label: name, barcode }));

  const renderWeightField = (
    name: "net" | "gross" | "tare",
    label: string,
  ): ReactElement => (
    <FormField
      key={name}
      control={control}
      name={name}
      label={label}
      big
      suffix="lbs"
      keyboardType="number-pad"
      maxLength={12}
      returnKeyType={name === "gross" ? "next" : "done"}
      onSubmitEditing={() => name === "gross" && form.setFocus("tare")}
      onBlur={() => text[name] && void form.trigger(name)}
      style={fieldStyle}
    />
  );

  return (
    <>
      <Controller
        control={control}
        name="plantId"
        render={({ field, fieldState }) => (
          <PickOrScanField
            kind="plant"
            label={plantLabel}
            scan={scan}
            options={options}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="weighing"
        render={({ field }) => (
          <Segmented
            label="What the slip shows"
            options={weighings}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View style={styles.row}>
        {text.weighing === "net"
          ? renderWeightField("net", "Scale weight")
          : [
              renderWeightField("gross", "Gross weight"),
              renderWeightField("tare", "Tare weight"),
            ]}
      </View>
      {text.weighing === "grossAndTare" && netLbs !== null && (
        <FactRow flush label="Net weight" value={formatLbs(netLbs)} />
      )}
      <View style={styles.row}>
        {text.day !== null && (
          <Controller
            control={control}
            name="day"
            render={({ field, fieldState }) => (
              <DateField
                label="Unload date"
                value={field.value ?? ""}
                onChange={field.onChange}
                error={fieldState.error?.message}
                style={fieldStyle}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="clock"
          render={({ field, fieldState }) => (
            <TimeField
              label="Unload time"
              value={field.value}
              onChange={field.onChange}
              hint={text.day === null ? dayLabel : undefined}
              error={fieldState.error?.message}
              style={fieldStyle}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});

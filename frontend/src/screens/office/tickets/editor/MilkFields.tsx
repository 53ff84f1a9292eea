import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { CheckBox } from "@/components/CheckBox";
import { space } from "@/constants/metrics";
import { SampleField } from "@/forms/ticket/SampleField";
import { TemperatureFields } from "@/forms/ticket/TemperatureFields";
import type { SampleCheck } from "@/forms/ticket/useSampleCheck";
import type { TicketFormProps } from "@/forms/ticket/useTicketForm";
import { WeightFields } from "@/forms/ticket/WeightFields";

interface MilkFieldsProps extends TicketFormProps {
  sampleCheck: SampleCheck;
  wasLbs: number | undefined;
  onNoSample: (noSample: boolean) => void;
}

/** The phone's fields in two columns, with the choices that it keeps behind More or does not have. */
export function MilkFields({
  form,
  facts,
  sampleCheck,
  wasLbs,
  onNoSample,
}: MilkFieldsProps): ReactElement {
  const partial = useWatch({ control: form.control, name: "partial" });

  function setNoSample(noSample: boolean): void {
    sampleCheck.forget();
    form.setValue(
      "sample",
      noSample ? "" : (form.formState.defaultValues?.sample ?? ""),
      { shouldDirty: true },
    );
    onNoSample(noSample);
  }

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <WeightFields
          form={form}
          facts={facts}
          wasLbs={wasLbs}
          autoFocus={wasLbs === undefined}
        />
        <CheckBox
          label="Partial pickup"
          checked={partial}
          onChange={(checked) =>
            form.setValue("partial", checked, { shouldDirty: true })
          }
        />
      </View>
      <View style={styles.column}>
        <TemperatureFields form={form} noteBox="shown" />
        <SampleField
          form={form}
          facts={facts}
          sampleCheck={sampleCheck}
          disabled={facts.sampleOptional}
        />
        <CheckBox
          label="No sample was taken"
          checked={facts.sampleOptional ?? false}
          onChange={setNoSample}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.gutter,
    rowGap: space.md,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: space.md },
});

import { skipReasonLabels, skipReasons } from "@milkshed/domain/stops";
import { MAX_NOTE_LENGTH } from "@milkshed/domain/values";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { ChoiceList } from "@/components/ChoiceList";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FormField } from "@/components/FormField";
import { PickerField } from "@/components/PickerField";
import { producerName } from "@/day/names";
import { stopsWith } from "@/day/routes";
import { resolved } from "@/forms/resolved";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { RouteView } from "@/sync/views";
import { readSkip, type Skip, type SkipText } from "./skipText";
import { useStopActions } from "./useStopActions";

const reasons = skipReasons.map((value) => ({
  value,
  label: skipReasonLabels[value],
}));

interface SkipSheetProps {
  route: RouteView;
  /** With null, the sheet asks which stop. */
  producerId: string | null;
  onClose: () => void;
}

export function SkipSheet({
  route,
  producerId,
  onClose,
}: SkipSheetProps): ReactElement {
  const haul = useHaul();
  const actions = useStopActions(route);
  const { temperatureUnit } = useDairy();
  const { control, handleSubmit } = useForm<SkipText, unknown, Skip>({
    defaultValues: { producerId, reason: null, temperature: "", note: "" },
    resolver(text) {
      const { skip, errors } = readSkip(text, temperatureUnit);
      return resolved(skip, errors);
    },
  });
  const { reason, temperature, note } = useWatch({ control });
  const stops = stopsWith("pending", route.stops).map((stop) => ({
    value: stop.producerId,
    label: producerName(haul, stop.producerId),
  }));

  async function save(skip: Skip): Promise<void> {
    await actions.skip(skip);
    onClose();
    showToast({ title: "Stop skipped", body: "Tap the stop to undo it." });
  }

  return (
    <ConfirmSheet
      visible
      title="Skip stop"
      subtitle={producerId ? producerName(haul, producerId) : route.name}
      confirmLabel="Skip stop"
      dirty={Boolean(temperature || note)}
      onConfirm={() => handleSubmit(save)()}
      onClose={onClose}
    >
      {producerId === null && (
        <Controller
          control={control}
          name="producerId"
          render={({ field, fieldState }) => (
            <PickerField
              label="Farm"
              placeholder="Pick a stop"
              options={stops}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChoiceList
            label="Reason"
            options={reasons}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {reason === "milk_refused" && (
        <FormField
          control={control}
          name="temperature"
          label="Milk temperature"
          big
          autoFocus
          suffix={`°${temperatureUnit}`}
          keyboardType="decimal-pad"
          returnKeyType="done"
          maxLength={8}
        />
      )}
      {reason && (
        <FormField
          key={reason}
          control={control}
          name="note"
          label={reason === "other" ? "Note" : "Note (optional)"}
          autoFocus={reason === "other"}
          maxLength={MAX_NOTE_LENGTH}
        />
      )}
    </ConfirmSheet>
  );
}
